import type { Membership } from '@/domain/records/membership';

import { addActivityEvent } from '../activity/addActivityEvent';
import { deleteRecord, setRecord, updateRecord, type TransactionScope } from '../database/writeRecords';
import { findSuccessor } from './findSuccessor';
import { revokeAdminRights } from './revokeAdminRights';

type EndMembershipOptions = { members: Membership[]; member: Membership; actor: Membership };

/**
 * Ends a membership and leaves a record for `completeMemberRemovals`. If no admin would remain, the successor becomes
 * one. The last member has no successor, and stays the owner of a workspace that the caller must delete.
 */
export const endMembership = async (
    scope: TransactionScope,
    { members, member, actor }: EndMembershipOptions,
): Promise<void> => {
    const { id, workspaceId, userId, memberName } = member;
    const successor = findSuccessor(members, { userId, preferredId: actor.userId });
    await revokeAdminRights(scope, { member, successorId: successor?.userId ?? userId });
    deleteRecord(scope, 'memberships', id);
    if (successor === undefined) return;

    if (successor.role !== 'admin') updateRecord(scope, 'memberships', { id: successor.id, role: 'admin' });
    setRecord(scope, 'memberRemovals', {
        id,
        workspaceId,
        userId,
        successorId: successor.userId,
        createdAt: Date.now(),
    });
    const type = actor.userId === userId ? 'member_left' : 'member_removed';
    addActivityEvent(scope, { actor, type, targetId: userId, targetName: memberName });
};
