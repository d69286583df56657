import type sharp from 'sharp';

/** Loaded on first use, so that an instance that handles no image does not pay for the native library. */
export const loadSharp = async (): Promise<typeof sharp> => (await import('sharp')).default;
