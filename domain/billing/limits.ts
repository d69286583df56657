/** Test purchases cost nothing, and production must accept them for App Review. */
export const MAX_SANDBOX_CREDITS = 500;
export const MAX_RECEIPT_LENGTH = 20_000;
