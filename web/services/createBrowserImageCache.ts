import { clear, createStore, get, set } from 'idb-keyval';

import type { ImageCache } from '@/services/types';

import { fetchBlob } from './blobs';

export const createBrowserImageCache = (): ImageCache => {
    const store = createStore('lintel-images', 'images');
    const objectUrls = new Map<string, string>();

    const loadBlob = async (storageKey: string, getRemoteUrl: () => Promise<string>): Promise<Blob> => {
        const cachedBlob = await get<Blob>(storageKey, store);
        if (cachedBlob !== undefined) return cachedBlob;

        const blob = await fetchBlob(await getRemoteUrl());
        set(storageKey, blob, store).catch((error: unknown) => console.warn(`Could not cache ${storageKey}`, error));
        return blob;
    };

    return {
        getUri: async (storageKey, getRemoteUrl) => {
            const objectUrl =
                objectUrls.get(storageKey) ?? URL.createObjectURL(await loadBlob(storageKey, getRemoteUrl));
            objectUrls.set(storageKey, objectUrl);
            return objectUrl;
        },
        clear: () => {
            objectUrls.forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
            objectUrls.clear();
            return clear(store);
        },
    };
};
