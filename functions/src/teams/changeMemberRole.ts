import { DomainError } from '@/domain/errors/DomainError';
import { isRoleAllowed } from '@/domain/permissions';

import { addActivityEvent } from '../activity/addActivityEvent';
import { listRecords } from '../database/readRecords';
import { runTransaction, updateRecord } from '../database/writeRecords';
import { endActiveJobs } from '../jobs/endActiveJobs';
import type { OperationHandler } from '../operations/types';
import { findSuccessor } from './findSuccessor';
import { assertNotLastAdmin, getAdmin } from './members';
import { revokeAdminRights } from './revokeAdminRights';

/** The transaction reads every membership of the workspace, so simultaneous changes cannot both take its last admins. */
export const changeMemberRole: OperationHandler<'changeMemberRole'> = async (
    { firestore, userId },
    { workspaceId, memberId, role },
) => {
    await runTransaction(firestore, async (scope) => {
        const members = await listRecords(scope, 'memberships', { workspaceId });
        const actor = getAdmin(members, userId);
        const member = members.find((candidate) => candidate.userId === memberId);
        if (!member) throw new DomainError('not_found', `user ${memberId} is not in workspace ${workspaceId}`);
        if (member.role === role) return;

        assertNotLastAdmin(members, memberId);
        const successor = findSuccessor(members, { userId: memberId, preferredId: userId });
        if (member.role === 'admin' && successor) {
            await revokeAdminRights(scope, { member, successorId: successor.userId });
        }
        updateRecord(scope, 'memberships', { id: member.id, role });
        addActivityEvent(scope, {
            actor,
            type: 'role_changed',
            targetId: memberId,
            targetName: member.memberName,
            detail: role,
        });
    });
    if (!isRoleAllowed(role, 'editContent')) await endActiveJobs(firestore, { workspaceId, ownerId: memberId });
    return null;
};
