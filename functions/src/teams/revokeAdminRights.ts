import type { Membership } from '@/domain/records/membership';

import { getRecord, listRecords } from '../database/readRecords';
import { deleteRecord, updateRecord, type TransactionScope } from '../database/writeRecords';

/**
 * Deletes the invitations that `member` created and, if they own the workspace, passes it to `successorId`.
 * It reads and then writes, so call it after the transaction's other reads and before its other writes.
 */
export const revokeAdminRights = async (
    scope: TransactionScope,
    { member: { workspaceId, userId }, successorId }: { member: Membership; successorId: string },
): Promise<void> => {
    const workspace = await getRecord(scope, 'workspaces', workspaceId);
    const invitations = await listRecords(scope, 'invitations', { workspaceId, ownerId: userId });

    invitations.forEach(({ id }) => deleteRecord(scope, 'invitations', id));
    if (workspace.ownerId === userId) updateRecord(scope, 'workspaces', { id: workspaceId, ownerId: successorId });
};
