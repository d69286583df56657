import { DelaGothicOne_400Regular } from '@expo-google-fonts/dela-gothic-one/400Regular';

import { HEADING_FONT } from './tokens';

export const FONT_SOURCES = { [HEADING_FONT]: DelaGothicOne_400Regular };
