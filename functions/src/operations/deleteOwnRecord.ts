import type { RecordOf } from '@/domain/collections';

import { addActivityEvent, type ActivityDescription } from '../activity/addActivityEvent';
import { addFileDeletion, completeFileDeletions } from '../cleanup/fileDeletions';
import { deleteRecord, runTransaction } from '../database/writeRecords';
import { findOwnRecord, getMembership, type OwnedCollection } from './access';
import type { OperationContext } from './types';

type Deletion<Name extends OwnedCollection> = {
    workspaceId: string;
    id: string;
    describeDeletion: (record: RecordOf<Name>) => Omit<ActivityDescription, 'targetId'>;
    getFileKeys?: (record: RecordOf<Name>) => string[];
};

/** Deletes one of the caller's records with its files, and adds the activity event. Succeeds when it is already gone. */
export const deleteOwnRecord = async <Name extends OwnedCollection>(
    context: OperationContext,
    collectionName: Name,
    { workspaceId, id, describeDeletion, getFileKeys }: Deletion<Name>,
): Promise<void> => {
    const { firestore, userId } = context;
    const fileDeletions = await runTransaction(firestore, async (scope) => {
        const record = await findOwnRecord(scope, collectionName, { workspaceId, id, userId });
        if (record === null) return [];

        const actor = await getMembership(scope, { workspaceId, userId });
        deleteRecord(scope, collectionName, id);
        addActivityEvent(scope, { ...describeDeletion(record), targetId: id, actor });
        return getFileKeys ? [addFileDeletion(scope, getFileKeys(record))] : [];
    });
    await completeFileDeletions(context, fileDeletions);
};
