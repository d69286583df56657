import type { Firestore } from 'firebase-admin/firestore';

import type { Client } from '@/domain/records/client';

import { deleteMarkedRecord } from '../cleanup/deleteMarkedRecord';
import { updateMatchingRecords } from '../database/changeMatchingRecords';
import { runTransaction, updateRecord } from '../database/writeRecords';
import { findOwnRecord } from '../operations/access';
import type { OperationHandler } from '../operations/types';

/** Unlinks and deletes a client that is marked `isDeleting`. Safe to repeat after an interruption. */
export const purgeClient = async (firestore: Firestore, { workspaceId, id }: Client): Promise<void> => {
    const unlinking = { filters: { workspaceId, clientId: id }, changes: { clientId: null } };
    await updateMatchingRecords(firestore, 'projects', unlinking);
    await updateMatchingRecords(firestore, 'opportunities', unlinking);
    await deleteMarkedRecord(firestore, 'clients', id);
};

/** Marks the client first, so that the rules refuse new links to it. */
export const deleteClient: OperationHandler<'deleteClient'> = async (
    { firestore, userId },
    { workspaceId, clientId },
) => {
    const client = await runTransaction(firestore, async (scope) => {
        const record = await findOwnRecord(scope, 'clients', { workspaceId, id: clientId, userId });
        if (record !== null) updateRecord(scope, 'clients', { id: clientId, isDeleting: true });
        return record;
    });
    if (client !== null) await purgeClient(firestore, client);
    return null;
};
