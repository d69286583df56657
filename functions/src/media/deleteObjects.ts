import { chunk } from 'es-toolkit';

import type { ObjectStore } from './ObjectStore';

const CONCURRENT_DELETE_COUNT = 32;

export const deleteObjects = async (objectStore: ObjectStore, keys: string[]): Promise<void> => {
    for (const keyBatch of chunk(keys, CONCURRENT_DELETE_COUNT)) {
        await Promise.all(keyBatch.map((key) => objectStore.delete(key)));
    }
};

export const deleteObjectsUnder = async (objectStore: ObjectStore, prefix: string): Promise<void> =>
    deleteObjects(
        objectStore,
        (await objectStore.list(prefix)).map(({ key }) => key),
    );
