import { listRecords } from '../database/readRecords';
import { runTransaction } from '../database/writeRecords';
import type { Dependencies } from '../dependencies';
import { endActiveJobs } from '../jobs/endActiveJobs';
import { endMembership } from '../teams/endMembership';

/**
 * Ends the user's memberships, active jobs and sign-in. Each of these has a limit per user, so the duration does not
 * depend on what the account has stored. Safe to repeat.
 */
export const closeAccount = async ({ auth, firestore }: Dependencies, userId: string): Promise<void> => {
    for (const { workspaceId } of await listRecords({ firestore }, 'memberships', { userId })) {
        await runTransaction(firestore, async (scope) => {
            const members = await listRecords(scope, 'memberships', { workspaceId });
            const member = members.find((candidate) => candidate.userId === userId);
            if (member !== undefined) await endMembership(scope, { members, member, actor: member });
        });
    }
    // A job that ended later would write a refund that outlives the account.
    await endActiveJobs(firestore, { ownerId: userId });
    await auth.deleteUser(userId).catch((error: { code?: string }) => {
        if (error.code !== 'auth/user-not-found') throw error;
    });
};
