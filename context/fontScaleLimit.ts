import { createContext } from 'react';

import { MAX_FONT_SCALE } from '@/theme/tokens';

/** The largest system text scale that the `AppText` inside follows. A bar lowers it for the controls that it holds. */
export const FontScaleLimitContext = createContext(MAX_FONT_SCALE);
