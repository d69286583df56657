import { createStore, get, promisifyRequest, set } from 'idb-keyval';

import type { DeviceStorage } from '@/services/types';

import { fetchBlob } from './blobs';

const getDescendantRange = (path: string): IDBKeyRange => IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);

/** Keeps each file in IndexedDB under its path: text as a string, anything else as a Blob. */
export const createBrowserDeviceStorage = (): DeviceStorage => {
    const store = createStore('lintel-files', 'files');
    const readEntry = (path: string): Promise<string | Blob | undefined> => get(path, store);

    return {
        readText: async (path) => {
            const entry = await readEntry(path);
            return entry instanceof Blob ? entry.text() : (entry ?? null);
        },
        writeText: (path, text) => set(path, text, store),
        getFile: async (path) => {
            const entry = await readEntry(path);
            if (entry === undefined) return null;
            const blob = entry instanceof Blob ? entry : new Blob([entry]);
            return { uri: URL.createObjectURL(blob), contentType: blob.type, byteSize: blob.size };
        },
        saveFile: async (path, sourceUri) => set(path, await fetchBlob(sourceUri), store),
        listDirectory: async (path) => {
            const keys = await store('readonly', (files) =>
                promisifyRequest(files.getAllKeys(getDescendantRange(path))),
            );
            const relativePaths = keys.map((key) => String(key).slice(path.length + 1));
            return [...new Set(relativePaths.map((relativePath) => relativePath.replace(/\/.*/, '')))];
        },
        remove: (path) =>
            store('readwrite', (files) => {
                files.delete(path);
                files.delete(getDescendantRange(path));
                return promisifyRequest(files.transaction);
            }),
    };
};
