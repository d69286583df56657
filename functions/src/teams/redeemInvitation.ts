import { addMinutes } from 'date-fns/addMinutes';

import { DomainError } from '@/domain/errors/DomainError';
import type { Invitation } from '@/domain/records/invitation';
import { MAX_FAILED_REDEMPTIONS, MAX_MEMBERS_PER_WORKSPACE, REDEMPTION_WINDOW_MINUTES } from '@/domain/teams/limits';

import { assertAccountExists } from '../accounts/assertAccountExists';
import { addActivityEvent } from '../activity/addActivityEvent';
import { findRecord, listRecords } from '../database/readRecords';
import { runTransaction, setRecord, updateRecord, type TransactionScope } from '../database/writeRecords';
import type { OperationHandler } from '../operations/types';
import { hashInvitationCode } from './invitationCodes';
import { addMember, getJoiningUserName } from './members';

/** Resolves to null for an unknown code, without throwing, so that the transaction commits the failed attempt. */
const findInvitationByCode = async (
    scope: TransactionScope,
    { userId, code }: { userId: string; code: string },
): Promise<Invitation | null> => {
    const storedAttempts = await findRecord(scope, 'invitationAttempts', userId);
    const attempts =
        storedAttempts !== null && storedAttempts.windowEndsAt > Date.now()
            ? storedAttempts
            : {
                  id: userId,
                  failureCount: 0,
                  windowEndsAt: addMinutes(Date.now(), REDEMPTION_WINDOW_MINUTES).getTime(),
              };
    if (attempts.failureCount >= MAX_FAILED_REDEMPTIONS) {
        throw new DomainError('invitation_rate_limited', `user ${userId} has ${attempts.failureCount} failed attempts`);
    }

    const [invitation] = await listRecords(scope, 'invitations', { codeHash: hashInvitationCode(code) });
    if (invitation !== undefined) return invitation;
    setRecord(scope, 'invitationAttempts', { ...attempts, failureCount: attempts.failureCount + 1 });
    return null;
};

const joinWorkspace = async (scope: TransactionScope, invitation: Invitation, userId: string): Promise<void> => {
    const { id, workspaceId, role, redeemerId, expiresAt } = invitation;
    const members = await listRecords(scope, 'memberships', { workspaceId });
    const isMember = members.some((member) => member.userId === userId);
    const isRetry = isMember && redeemerId === userId;
    if (isRetry) return;

    if (redeemerId !== null) throw new DomainError('invitation_invalid', `invitation ${id} is already redeemed`);
    if (expiresAt <= Date.now()) throw new DomainError('invitation_expired', `invitation ${id} has expired`);
    if (isMember) throw new DomainError('already_member', `user ${userId} is already in workspace ${workspaceId}`);
    if (members.length >= MAX_MEMBERS_PER_WORKSPACE) {
        throw new DomainError('member_limit', `workspace ${workspaceId} already has ${members.length} members`);
    }

    const memberName = await getJoiningUserName(scope, userId);
    const actor = addMember(scope, { workspaceId, userId, memberName, role });
    updateRecord(scope, 'invitations', { id, redeemerId: userId });
    addActivityEvent(scope, { actor, type: 'member_joined', targetId: userId, targetName: memberName, detail: role });
};

export const redeemInvitation: OperationHandler<'redeemInvitation'> = async ({ firestore, userId }, { code }) => {
    const invitation = await runTransaction(firestore, async (scope) => {
        await assertAccountExists(scope, userId);
        const foundInvitation = await findInvitationByCode(scope, { userId, code });
        if (foundInvitation !== null) await joinWorkspace(scope, foundInvitation, userId);
        return foundInvitation;
    });
    if (invitation === null) throw new DomainError('invitation_invalid', 'code matches no invitation');
    return { workspaceId: invitation.workspaceId };
};
