import type { CollectionWith } from '@/domain/collections';

type ChildCollection = CollectionWith<{ projectId: string; ownerId: string }>;

/**
 * Every collection whose records go with their project; the type makes a missing one a compile error. `isCounted`
 * marks those that the delete confirmation counts. A version is not counted, because its render is.
 */
const CHILD_COLLECTIONS: Record<ChildCollection, { isCounted: boolean }> = {
    assets: { isCounted: true },
    generationJobs: { isCounted: false },
    jobRequests: { isCounted: false },
    scans: { isCounted: true },
    shopLookResults: { isCounted: true },
    sofaConfigs: { isCounted: true },
    versions: { isCounted: false },
};

export const CHILD_COLLECTION_NAMES = Object.keys(CHILD_COLLECTIONS) as ChildCollection[];

export const COUNTED_COLLECTION_NAMES = CHILD_COLLECTION_NAMES.filter((name) => CHILD_COLLECTIONS[name].isCounted);
