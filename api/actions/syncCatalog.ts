import { z } from 'zod';

import { getCacheDirectory } from '@/domain/devicePaths';

import { readCacheFile, writeCacheFile } from '../deviceFiles';
import type { LiveQueryStore } from '../live/createLiveQueryStore';
import { getCatalogQuery } from '../queries/catalogQueries';

/** Downloads the whole catalog, unless this device already has it at `revision`. */
export const syncCatalog = async (store: LiveQueryStore, revision: string): Promise<null> => {
    const path = `${getCacheDirectory(store.userId)}/catalog-revision.json`;
    const revisionFile = { path, formatVersion: 1, schema: z.string() };
    if ((await readCacheFile(store.deviceStorage, revisionFile)) !== revision) {
        await store.download(getCatalogQuery());
        await writeCacheFile(store.deviceStorage, revisionFile, revision);
    }
    return null;
};
