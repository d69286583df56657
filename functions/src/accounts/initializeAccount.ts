import { randomUUID } from 'node:crypto';

import { DomainError } from '@/domain/errors/DomainError';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { DEFAULT_CURRENCY } from '@/domain/records/workspace';

import { findRecord, listRecords } from '../database/readRecords';
import { createRecord, runTransaction } from '../database/writeRecords';
import type { OperationHandler } from '../operations/types';
import { addWorkspace } from '../teams/createWorkspace';
import { assertAccountExists } from './assertAccountExists';

const MAX_FIRST_NAME_LENGTH = 40;

/** Includes the owner's first name, so that a teammate who joins can tell it from their own first workspace. */
const getFirstWorkspaceName = (ownerName: string): string => {
    const [firstName = ownerName] = ownerName.split(' ');
    return `${[...firstName].slice(0, MAX_FIRST_NAME_LENGTH).join('')}'s studio`;
};

/** Creates whatever the caller lacks of a profile, a zero balance and a workspace. Repeating it changes nothing. */
export const initializeAccount: OperationHandler<'initializeAccount'> = ({ auth, firestore, userId }, input) =>
    runTransaction(firestore, async (scope) => {
        await assertAccountExists(scope, userId);
        const { email = '', displayName, disabled } = await auth.getUser(userId);
        if (disabled) throw new DomainError('account_disabled', `user ${userId} is disabled`);

        const profile = await findRecord(scope, 'users', userId);
        const [firstMembership] = await listRecords(scope, 'memberships', { userId });
        const name = (profile?.name || input.name || displayName || email.split('@')[0] || 'Designer').slice(
            0,
            MAX_NAME_LENGTH,
        );
        const workspaceId = firstMembership?.workspaceId ?? randomUUID();

        if (profile === null) {
            createRecord(scope, 'users', {
                id: userId,
                email,
                name,
                unitSystem: 'metric',
                lastWorkspaceId: workspaceId,
                createdAt: Date.now(),
            });
            createRecord(scope, 'creditBalances', { id: userId, balance: 0 });
        }
        if (firstMembership === undefined) {
            addWorkspace(scope, {
                id: workspaceId,
                ownerId: userId,
                ownerName: name,
                name: getFirstWorkspaceName(name),
                currency: DEFAULT_CURRENCY,
            });
        }
        return null;
    });
