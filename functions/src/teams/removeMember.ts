import { listRecords } from '../database/readRecords';
import { runTransaction } from '../database/writeRecords';
import type { OperationHandler } from '../operations/types';
import { completeMemberRemovals } from './completeMemberRemovals';
import { endMembership } from './endMembership';
import { assertNotLastAdmin, getAdmin } from './members';

/** For a membership that has already ended, only resumes the cleanup. */
export const removeMember: OperationHandler<'removeMember'> = async (
    { firestore, userId },
    { workspaceId, memberId },
) => {
    await runTransaction(firestore, async (scope) => {
        const members = await listRecords(scope, 'memberships', { workspaceId });
        const member = members.find((candidate) => candidate.userId === memberId);
        if (member === undefined) return;

        const actor = memberId === userId ? member : getAdmin(members, userId);
        assertNotLastAdmin(members, memberId);
        await endMembership(scope, { members, member, actor });
    });
    await completeMemberRemovals(firestore, { workspaceId, userId: memberId });
    return null;
};

export const leaveWorkspace: OperationHandler<'leaveWorkspace'> = (context, { workspaceId }) =>
    removeMember(context, { workspaceId, memberId: context.userId });
