import { addActivityEvent } from '../activity/addActivityEvent';
import { updateMatchingRecords } from '../database/changeMatchingRecords';
import { deleteRecord, runTransaction, updateRecord } from '../database/writeRecords';
import { assertOwner, getMembership, getWorkspaceRecord } from '../operations/access';
import type { OperationHandler } from '../operations/types';

/** Marks the client first, so that the rules refuse new links to it. An interrupted call can be repeated. */
export const deleteClient: OperationHandler<'deleteClient'> = async (
    { firestore, userId },
    { workspaceId, clientId },
) => {
    const client = await runTransaction(firestore, async (scope) => {
        const record = await getWorkspaceRecord(scope, 'clients', { workspaceId, id: clientId });
        assertOwner(record, userId);
        updateRecord(scope, 'clients', { id: clientId, isDeleting: true });
        return record;
    });

    const unlinking = { filters: { workspaceId, clientId }, changes: { clientId: null } };
    await updateMatchingRecords(firestore, 'projects', unlinking);
    await updateMatchingRecords(firestore, 'opportunities', unlinking);

    await runTransaction(firestore, async (scope) => {
        const actor = await getMembership(scope, { workspaceId, userId });
        deleteRecord(scope, 'clients', clientId);
        addActivityEvent(scope, { actor, type: 'client_deleted', targetId: clientId, targetName: client.name });
    });
    return null;
};
