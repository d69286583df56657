import type { Firestore } from 'firebase-admin/firestore';

import { addActivityEvent } from '../activity/addActivityEvent';
import { findRecord } from '../database/readRecords';
import { deleteRecord, runTransaction } from '../database/writeRecords';
import { findMembership } from '../operations/access';

const ACTIVITY_TYPES = { clients: 'client_deleted', projects: 'project_deleted' } as const;

/** The last step of a deletion that began with `isDeleting`. It may run without a caller, so the owner is the actor. */
export const deleteMarkedRecord = (
    firestore: Firestore,
    collectionName: keyof typeof ACTIVITY_TYPES,
    id: string,
): Promise<void> =>
    runTransaction(firestore, async (scope) => {
        const record = await findRecord(scope, collectionName, id);
        if (record === null) return;

        const actor = await findMembership(scope, { workspaceId: record.workspaceId, userId: record.ownerId });
        deleteRecord(scope, collectionName, id);
        if (actor === null) return;
        addActivityEvent(scope, { actor, type: ACTIVITY_TYPES[collectionName], targetId: id, targetName: record.name });
    });
