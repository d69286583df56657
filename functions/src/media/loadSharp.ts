import type sharp from 'sharp';

/** Loaded on first use, so that an instance that handles no image does not pay for the native library. */
export const loadSharp = async (): Promise<typeof sharp> => {
    const { default: library } = await import('sharp');
    // A cached operation keeps its decoder's memory, which the cache's own size limit does not count.
    library.cache(false);
    return library;
};
