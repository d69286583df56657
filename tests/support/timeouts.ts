/** How long a screen test waits for an element. No other wait of an app test has a shorter timeout. */
export const SCREEN_TIMEOUT_MS = 30_000;
