const NO_BREAK_SPACE = '\u00a0';

/** The client line of a tile. It is blank, at its full height, while `clientName` has not loaded. */
export const getClientCaption = (clientId: string | null, clientName: string | undefined): string =>
    clientId === null ? 'No client' : (clientName ?? NO_BREAK_SPACE);
