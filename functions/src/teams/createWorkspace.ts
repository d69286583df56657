import { DomainError } from '@/domain/errors/DomainError';
import { isDeviceAllowed } from '@/domain/permissions';
import type { Workspace } from '@/domain/records/workspace';

import { findRecord } from '../database/readRecords';
import { createRecord, runTransaction, type TransactionScope } from '../database/writeRecords';
import { assertOwner } from '../operations/access';
import type { OperationHandler } from '../operations/types';
import { addMember, getJoiningUserName } from './members';

/** Creates a workspace with its owner as the only admin. */
export const addWorkspace = (
    scope: TransactionScope,
    { ownerName, ...workspace }: Omit<Workspace, 'createdAt'> & { ownerName: string },
): void => {
    createRecord(scope, 'workspaces', { ...workspace, createdAt: Date.now() });
    addMember(scope, { workspaceId: workspace.id, userId: workspace.ownerId, memberName: ownerName, role: 'admin' });
};

export const createWorkspace: OperationHandler<'createWorkspace'> = async (
    { firestore, userId, deviceClass },
    input,
) => {
    if (!isDeviceAllowed(deviceClass, 'manageTeam')) {
        throw new DomainError('device_read_only', `deviceClass ${deviceClass} cannot create a workspace`);
    }

    await runTransaction(firestore, async (scope) => {
        const existingWorkspace = await findRecord(scope, 'workspaces', input.id);
        if (existingWorkspace !== null) return assertOwner(existingWorkspace, userId);
        addWorkspace(scope, { ...input, ownerId: userId, ownerName: await getJoiningUserName(scope, userId) });
    });
    return null;
};
