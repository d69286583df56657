import type { Firestore } from 'firebase-admin/firestore';

import { drainQuery } from '../database/changeMatchingRecords';

/** A job's `ownerId` names who paid and who consented, so jobs and their requests never change owner. */
const TRANSFERABLE_COLLECTIONS = [
    'activityEvents',
    'assets',
    'clients',
    'moodboards',
    'opportunities',
    'projects',
    'scans',
    'shopLookResults',
    'sofaConfigs',
    'versions',
];

const WORKSPACE_COLLECTIONS = [
    ...TRANSFERABLE_COLLECTIONS,
    'generationJobs',
    'jobRequests',
    'invitations',
    'memberRemovals',
];

/** `successorId` must differ from `userId`. */
export const transferDocuments = async (
    firestore: Firestore,
    { workspaceId, userId, successorId }: { workspaceId: string; userId: string; successorId: string },
): Promise<void> => {
    await Promise.all(
        TRANSFERABLE_COLLECTIONS.map((collectionName) =>
            drainQuery(
                firestore
                    .collection(collectionName)
                    .where('workspaceId', '==', workspaceId)
                    .where('ownerId', '==', userId),
                (batch, reference) => batch.update(reference, { ownerId: successorId }),
            ),
        ),
    );
};

export const deleteWorkspaceDocuments = async (firestore: Firestore, workspaceId: string): Promise<void> => {
    await Promise.all(
        WORKSPACE_COLLECTIONS.map((collectionName) =>
            drainQuery(
                firestore.collection(collectionName).where('workspaceId', '==', workspaceId),
                (batch, reference) => batch.delete(reference),
            ),
        ),
    );
};
