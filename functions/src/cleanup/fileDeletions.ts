import { randomUUID } from 'node:crypto';

import type { FileDeletion } from '@/domain/records/cleanup';

import { processEachRecord } from '../database/processEachRecord';
import { createRecord, type TransactionScope } from '../database/writeRecords';
import type { Dependencies } from '../dependencies';
import { deleteObjects } from '../media/deleteObjects';

/** Call it in the transaction that deletes the last record with `keys`. No later record may use these keys again. */
export const addFileDeletion = (scope: TransactionScope, keys: string[]): FileDeletion => {
    const deletion = { id: randomUUID(), keys, createdAt: Date.now() };
    createRecord(scope, 'fileDeletions', deletion);
    return deletion;
};

/** Never rejects: the records are already deleted, and `resumeCleanups` repeats a deletion that fails here. */
export const completeFileDeletions = (
    { firestore, objectStore }: Dependencies,
    deletions: FileDeletion[],
): Promise<void> =>
    processEachRecord(deletions, async ({ id, keys }) => {
        await deleteObjects(objectStore, keys);
        await firestore.collection('fileDeletions').doc(id).delete();
    });
