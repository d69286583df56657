import { DomainError } from '@/domain/errors/DomainError';
import { getMembershipId, type Membership } from '@/domain/records/membership';
import { MAX_WORKSPACES_PER_USER } from '@/domain/teams/limits';
import { isLastAdmin } from '@/domain/teams/roles';

import { assertAccountExists } from '../accounts/assertAccountExists';
import { getRecord, listRecords, type Reader } from '../database/readRecords';
import { createRecord, type TransactionScope } from '../database/writeRecords';

/** `executeOperation` checks the role outside the transaction, so a simultaneous change may have revoked it since. */
export const getAdmin = (members: Membership[], userId: string): Membership => {
    const admin = members.find((member) => member.userId === userId && member.role === 'admin');
    if (admin === undefined) throw new DomainError('permission_denied', `user ${userId} is not an admin`);
    return admin;
};

export const assertNotLastAdmin = (members: Membership[], userId: string): void => {
    if (isLastAdmin(members, userId)) throw new DomainError('last_admin', `user ${userId} is the last admin`);
};

/** Resolves to the name for a new membership of the user. Throws when the user cannot have another one. */
export const getJoiningUserName = async (reader: Reader, userId: string): Promise<string> => {
    await assertAccountExists(reader, userId);
    const { length: workspaceCount } = await listRecords(reader, 'memberships', { userId });
    if (workspaceCount >= MAX_WORKSPACES_PER_USER) {
        throw new DomainError('workspace_limit', `user ${userId} is already in ${workspaceCount} workspaces`);
    }
    return (await getRecord(reader, 'users', userId)).name;
};

export const addMember = (scope: TransactionScope, member: Omit<Membership, 'id' | 'createdAt'>): Membership => {
    const membership = { ...member, id: getMembershipId(member), createdAt: Date.now() };
    createRecord(scope, 'memberships', membership);
    return membership;
};
