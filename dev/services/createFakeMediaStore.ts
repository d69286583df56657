import { getCacheDirectory } from '@/domain/devicePaths';
import type { MediaStore, Services } from '@/services/types';

/** Keeps each upload on the device, and passes it on so that the functions and other devices see it too. */
export const createFakeMediaStore = ({ deviceStorage, firebase, mediaStore }: Services): MediaStore => {
    const getLocalPath = (key: string): string =>
        `${getCacheDirectory(firebase.auth.currentUser?.uid ?? 'signed-out')}/fake-media/${key}`;

    return {
        put: async (key, file, options) => {
            await deviceStorage.saveFile(getLocalPath(key), file.uri);
            await mediaStore.put(key, file, options);
        },
        getUrl: async (key) => (await deviceStorage.getFile(getLocalPath(key)))?.uri ?? mediaStore.getUrl(key),
        delete: async (key) => {
            await deviceStorage.remove(getLocalPath(key));
            await mediaStore.delete(key);
        },
    };
};
