import type { StoredImage } from '@/domain/records/storedImage';

import type { ObjectStore } from './ObjectStore';

/** Copies the three objects of `image` under `keyPrefix`, keeping their file names. */
export const copyStoredImage = async (
    objectStore: ObjectStore,
    { image, keyPrefix }: { image: StoredImage; keyPrefix: string },
): Promise<StoredImage> => {
    const copyObject = async (key: string): Promise<string> => {
        const copyKey = keyPrefix + key.slice(key.lastIndexOf('/') + 1);
        await objectStore.write(
            copyKey,
            await objectStore.read(key),
            key.endsWith('.png') ? 'image/png' : 'image/jpeg',
        );
        return copyKey;
    };
    const [storageKey, previewKey, thumbnailKey] = await Promise.all([
        copyObject(image.storageKey),
        copyObject(image.previewKey),
        copyObject(image.thumbnailKey),
    ]);
    return { ...image, storageKey, previewKey, thumbnailKey };
};
