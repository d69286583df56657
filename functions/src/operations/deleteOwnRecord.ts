import type { RecordOf } from '@/domain/collections';

import { addActivityEvent, type ActivityDescription } from '../activity/addActivityEvent';
import { deleteRecord, runTransaction } from '../database/writeRecords';
import { findOwnRecord, getMembership, type OwnedCollection } from './access';
import type { OperationContext } from './types';

type Deletion<Name extends OwnedCollection> = {
    workspaceId: string;
    id: string;
    describeDeletion: (record: RecordOf<Name>) => Omit<ActivityDescription, 'targetId'>;
};

/** Deletes one of the caller's records and adds the activity event. Resolves to null when it is already deleted. */
export const deleteOwnRecord = <Name extends OwnedCollection>(
    { firestore, userId }: OperationContext,
    collectionName: Name,
    { workspaceId, id, describeDeletion }: Deletion<Name>,
): Promise<RecordOf<Name> | null> =>
    runTransaction(firestore, async (scope) => {
        const record = await findOwnRecord(scope, collectionName, { workspaceId, id, userId });
        if (record === null) return null;

        const actor = await getMembership(scope, { workspaceId, userId });
        deleteRecord(scope, collectionName, id);
        addActivityEvent(scope, { ...describeDeletion(record), targetId: id, actor });
        return record;
    });
