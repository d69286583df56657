import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { DomainError } from '@/domain/errors/DomainError';
import { getUploadPrefix, getWorkspacePrefix } from '@/domain/storageKeys';
import { MAX_SIGN_IN_AGE_MINUTES } from '@/domain/teams/limits';

import { deleteBillingData } from '../billing/deleteBillingData';
import { deleteMatchingRecords } from '../database/changeMatchingRecords';
import { listRecords } from '../database/readRecords';
import { deleteRecord, runTransaction, setRecord, updateRecord } from '../database/writeRecords';
import type { Dependencies } from '../dependencies';
import { endActiveJobs } from '../jobs/endActiveJobs';
import { deleteObjectsUnder } from '../media/deleteObjects';
import type { OperationHandler } from '../operations/types';
import { completeMemberRemovals } from '../teams/completeMemberRemovals';
import { endMembership } from '../teams/endMembership';
import { deleteWorkspaceDocuments } from '../teams/workspaceDocuments';

const leaveAllWorkspaces = async ({ firestore }: Dependencies, userId: string): Promise<void> => {
    for (const { workspaceId } of await listRecords({ firestore }, 'memberships', { userId })) {
        await runTransaction(firestore, async (scope) => {
            const members = await listRecords(scope, 'memberships', { workspaceId });
            const member = members.find((candidate) => candidate.userId === userId);
            if (member !== undefined) await endMembership(scope, { members, member, actor: member });
        });
    }
    await completeMemberRemovals(firestore, { userId });
};

/** After `leaveAllWorkspaces`, the user owns exactly the workspaces that have no member left. */
const deleteOwnedWorkspaces = async ({ firestore, objectStore }: Dependencies, userId: string): Promise<void> => {
    for (const { id } of await listRecords({ firestore }, 'workspaces', { ownerId: userId })) {
        // A former member's removal may be incomplete.
        await endActiveJobs(firestore, { workspaceId: id });
        await deleteWorkspaceDocuments(firestore, id);
        await deleteObjectsUnder(objectStore, getWorkspacePrefix(id));
        await firestore.collection('workspaces').doc(id).delete();
    }
};

/** Every step is safe to repeat, so running it again resumes an interrupted deletion. */
export const completeAccountDeletion = async (dependencies: Dependencies, userId: string): Promise<void> => {
    const { auth, firestore, objectStore } = dependencies;
    await leaveAllWorkspaces(dependencies, userId);
    // A job that ended later would write a refund that outlives the account.
    await endActiveJobs(firestore, { ownerId: userId });
    await deleteOwnedWorkspaces(dependencies, userId);
    await Promise.all([
        deleteBillingData(firestore, userId),
        deleteMatchingRecords(firestore, 'consents', { userId }),
        deleteObjectsUnder(objectStore, getUploadPrefix(userId)),
    ]);
    await auth.deleteUser(userId).catch((error: { code?: string }) => {
        if (error.code !== 'auth/user-not-found') throw error;
    });
    await runTransaction(firestore, async (scope) => {
        deleteRecord(scope, 'users', userId);
        deleteRecord(scope, 'invitationAttempts', userId);
        updateRecord(scope, 'accountDeletions', { id: userId, isComplete: true });
    });
};

export const deleteAccount: OperationHandler<'deleteAccount'> = async (context) => {
    const { firestore, userId, signedInAt = 0 } = context;
    const signInAgeMinutes = differenceInMinutes(Date.now(), signedInAt);
    if (signInAgeMinutes >= MAX_SIGN_IN_AGE_MINUTES) {
        throw new DomainError('recent_sign_in_required', `user ${userId} signed in ${signInAgeMinutes} minutes ago`);
    }

    await runTransaction(firestore, async (scope) => {
        const [job] = await listRecords(scope, 'generationJobs', { ownerId: userId, status: 'running' });
        if (job) throw new DomainError('account_has_running_job', `job ${job.id} of user ${userId} is running`);
        setRecord(scope, 'accountDeletions', { id: userId, isComplete: false, createdAt: Date.now() });
    });
    await completeAccountDeletion(context, userId);
    return null;
};
