import { onDocumentUpdated } from 'firebase-functions/v2/firestore';

import { getUploadPrefix, getWorkspacePrefix } from '@/domain/storageKeys';

import { deleteBillingData } from '../billing/deleteBillingData';
import { deleteMatchingRecords } from '../database/changeMatchingRecords';
import { listRecords } from '../database/readRecords';
import { deleteRecord, runTransaction, updateRecord } from '../database/writeRecords';
import type { Dependencies } from '../dependencies';
import { endActiveJobs } from '../jobs/endActiveJobs';
import { deleteObjectsUnder } from '../media/deleteObjects';
import { completeMemberRemovals } from '../teams/completeMemberRemovals';
import { deleteWorkspaceDocuments } from '../teams/workspaceDocuments';
import { closeAccount } from './closeAccount';

/** After `closeAccount`, the user owns exactly the workspaces that have no member left. */
const deleteOwnedWorkspaces = async ({ firestore, objectStore }: Dependencies, userId: string): Promise<void> => {
    for (const { id } of await listRecords({ firestore }, 'workspaces', { ownerId: userId })) {
        // A former member's removal may be incomplete.
        await endActiveJobs(firestore, { workspaceId: id });
        await deleteWorkspaceDocuments(firestore, id);
        await deleteObjectsUnder(objectStore, getWorkspacePrefix(id));
        await firestore.collection('workspaces').doc(id).delete();
    }
};

/** Every step is safe to repeat, so running it again resumes a deletion that was interrupted at any step. */
export const completeAccountDeletion = async (dependencies: Dependencies, userId: string): Promise<void> => {
    const { firestore, objectStore } = dependencies;
    await closeAccount(dependencies, userId);
    await completeMemberRemovals(firestore, { userId });
    await deleteOwnedWorkspaces(dependencies, userId);
    await Promise.all([
        deleteBillingData(firestore, userId),
        deleteMatchingRecords(firestore, 'consents', { userId }),
        deleteObjectsUnder(objectStore, getUploadPrefix(userId)),
    ]);
    await runTransaction(firestore, async (scope) => {
        deleteRecord(scope, 'users', userId);
        deleteRecord(scope, 'invitationAttempts', userId);
        updateRecord(scope, 'accountDeletions', { id: userId, isComplete: true });
    });
};

/** Starts when `deleteAccount` has closed an account. A failed run is not retried, since `resumeCleanups` resumes it. */
export const createAccountDeletionTrigger = (
    getDependencies: () => Dependencies,
): ReturnType<typeof onDocumentUpdated> =>
    onDocumentUpdated<string>(
        { document: 'accountDeletions/{id}', timeoutSeconds: 540, memory: '512MiB' },
        async ({ data }) => {
            if (data === undefined || data.before.get('isClosed') || !data.after.get('isClosed')) return;
            await completeAccountDeletion(getDependencies(), data.after.id);
        },
    );
