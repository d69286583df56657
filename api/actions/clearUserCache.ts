import { getCacheDirectory } from '@/domain/devicePaths';
import type { Services } from '@/services/types';

/** Removes a user's cached lists, images and exports. Their pending scans and drafts stay. */
export const clearUserCache = async (
    { deviceStorage, imageCache, fileExporter }: Services,
    userId: string,
): Promise<void> => {
    const results = await Promise.allSettled([
        deviceStorage.remove(getCacheDirectory(userId)),
        imageCache.clear(),
        fileExporter.clear(),
    ]);
    for (const result of results) {
        if (result.status === 'rejected') console.warn(`Could not clear the cache of user ${userId}`, result.reason);
    }
};
