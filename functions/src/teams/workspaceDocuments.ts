import type { Firestore } from 'firebase-admin/firestore';

import { deleteMatchingRecords, updateMatchingRecords } from '../database/changeMatchingRecords';
import type { OwnedCollection } from '../operations/access';

/**
 * Every collection of owned workspace documents; the type makes a missing one a compile error. The `ownerId` of a job
 * and its request names who paid and consented, so it never changes. Invitations end with their owner's membership.
 */
const OWNED_COLLECTIONS: Record<OwnedCollection, { isTransferred: boolean }> = {
    activityEvents: { isTransferred: true },
    assets: { isTransferred: true },
    clients: { isTransferred: true },
    generationJobs: { isTransferred: false },
    invitations: { isTransferred: false },
    jobRequests: { isTransferred: false },
    moodboards: { isTransferred: true },
    opportunities: { isTransferred: true },
    projects: { isTransferred: true },
    scans: { isTransferred: true },
    shopLookResults: { isTransferred: true },
    sofaConfigs: { isTransferred: true },
    versions: { isTransferred: true },
};

const OWNED_COLLECTION_NAMES = Object.keys(OWNED_COLLECTIONS) as OwnedCollection[];

/** `successorId` must differ from `userId`. */
export const transferDocuments = async (
    firestore: Firestore,
    { workspaceId, userId, successorId }: { workspaceId: string; userId: string; successorId: string },
): Promise<void> => {
    const transfer = { filters: { workspaceId, ownerId: userId }, changes: { ownerId: successorId } };
    const collectionNames = OWNED_COLLECTION_NAMES.filter((name) => OWNED_COLLECTIONS[name].isTransferred);
    await Promise.all(collectionNames.map((name) => updateMatchingRecords(firestore, name, transfer)));
};

export const deleteWorkspaceDocuments = async (firestore: Firestore, workspaceId: string): Promise<void> => {
    const collectionNames = [...OWNED_COLLECTION_NAMES, 'memberRemovals' as const];
    await Promise.all(collectionNames.map((name) => deleteMatchingRecords(firestore, name, { workspaceId })));
};
