import { addDays } from 'date-fns/addDays';
import { partition } from 'es-toolkit';

import { DomainError } from '@/domain/errors/DomainError';
import { CODE_GROUP_LENGTH } from '@/domain/teams/invitationCode';
import { INVITATION_LIFETIME_DAYS, MAX_OPEN_INVITATIONS } from '@/domain/teams/limits';

import { findRecord, listRecords } from '../database/readRecords';
import { deleteRecord, runTransaction, setRecord } from '../database/writeRecords';
import { getPermittedMembership } from '../operations/access';
import type { OperationHandler } from '../operations/types';
import { generateInvitationCode, hashInvitationCode } from './invitationCodes';

/** Also deletes the workspace's expired invitations, which keeps their number bounded. */
export const createInvitation: OperationHandler<'createInvitation'> = (
    { firestore, userId },
    { workspaceId, id, role },
) =>
    runTransaction(firestore, async (scope) => {
        await getPermittedMembership(scope, { workspaceId, userId, permission: 'manageTeam' });
        const existing = await findRecord(scope, 'invitations', id);
        if (existing && (existing.workspaceId !== workspaceId || existing.ownerId !== userId || existing.redeemerId)) {
            throw new DomainError('invalid_input', `invitation id ${id} is already in use`);
        }

        const createdAt = Date.now();
        const [expiredInvitations, currentInvitations] = partition(
            (await listRecords(scope, 'invitations', { workspaceId })).filter((invitation) => invitation.id !== id),
            (invitation) => invitation.expiresAt <= createdAt,
        );
        const openCount = currentInvitations.filter(({ redeemerId }) => redeemerId === null).length;
        if (openCount >= MAX_OPEN_INVITATIONS) {
            throw new DomainError('invitation_limit', `workspace ${workspaceId} has ${openCount} open invitations`);
        }

        const code = generateInvitationCode();
        const expiresAt = addDays(createdAt, INVITATION_LIFETIME_DAYS).getTime();
        expiredInvitations.forEach((invitation) => deleteRecord(scope, 'invitations', invitation.id));
        setRecord(scope, 'invitations', {
            id,
            workspaceId,
            ownerId: userId,
            role,
            codeHash: hashInvitationCode(code),
            codeSuffix: code.slice(-CODE_GROUP_LENGTH),
            redeemerId: null,
            expiresAt,
            createdAt,
        });
        return { code, expiresAt };
    });

/** Any admin of the workspace may revoke an invitation, since it grants access to everyone's work. */
export const revokeInvitation: OperationHandler<'revokeInvitation'> = ({ firestore }, { workspaceId, invitationId }) =>
    runTransaction(firestore, async (scope) => {
        const invitation = await findRecord(scope, 'invitations', invitationId);
        if (invitation?.workspaceId === workspaceId) deleteRecord(scope, 'invitations', invitationId);
        return null;
    });
