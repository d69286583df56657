import type { ReactNode } from 'react';

import { createRequiredContext } from './createRequiredContext';

export type CloseSheet<Result = void> = (result?: Result) => void;

/**
 * Presents a sheet. Resolves once it has left the screen: to the value passed to `close`, or to undefined when the
 * user dismissed it. `renderSheet` runs once, so a sheet that shows live data calls the query hooks itself.
 */
type OpenSheet = <Result = void>(renderSheet: (close: CloseSheet<Result>) => ReactNode) => Promise<Result | undefined>;

export const [OpenSheetContext, useOpenSheet] = createRequiredContext<OpenSheet>('OpenSheetContext');

/** What a swipe down, Escape or Android's Back does: close the sheet, ask first, or nothing. */
export type DismissPolicy = 'allow' | 'confirm' | 'block';

export const [DismissPolicyContext, useSetDismissPolicy] =
    createRequiredContext<(dismissPolicy: DismissPolicy) => void>('DismissPolicyContext');
