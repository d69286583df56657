import { Image } from 'expo-image';

import type { ImageCache } from '../types';

/** Reads expo-image's disk cache, which `StoredImageView` fills by passing the storage key as `cacheKey`. */
export const createNativeImageCache = (): ImageCache => ({
    getUri: async (storageKey, getRemoteUrl) => {
        const cachePath = await Image.getCachePathAsync(storageKey);
        return cachePath === null ? getRemoteUrl() : `file://${cachePath}`;
    },
    clear: async () => {
        await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
});
