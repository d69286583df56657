import { getMoodboardPrefix } from '@/domain/moodboards/storageKeys';
import { getMembershipId } from '@/domain/records/membership';

import { addActivityEvent } from '../activity/addActivityEvent';
import { findRecord, getRecord } from '../database/readRecords';
import { deleteRecord, runTransaction } from '../database/writeRecords';
import { deleteObjectsUnder } from '../media/deleteObjects';
import { assertOwner } from '../operations/access';
import type { OperationHandler } from '../operations/types';

/** The files go first, so that an interrupted deletion leaves a board that its owner can delete again. */
export const deleteMoodboard: OperationHandler<'deleteMoodboard'> = async (context, { workspaceId, moodboardId }) => {
    const { firestore, objectStore, userId } = context;
    const moodboard = await findRecord(context, 'moodboards', moodboardId);
    if (moodboard?.workspaceId !== workspaceId) return null;
    assertOwner(moodboard, userId);

    await deleteObjectsUnder(objectStore, getMoodboardPrefix(moodboard));
    await runTransaction(firestore, async (scope) => {
        const actor = await getRecord(scope, 'memberships', getMembershipId({ workspaceId, userId }));
        if ((await findRecord(scope, 'moodboards', moodboardId)) === null) return;
        deleteRecord(scope, 'moodboards', moodboardId);
        addActivityEvent(scope, {
            actor,
            type: 'moodboard_deleted',
            targetId: moodboardId,
            targetName: moodboard.title,
        });
    });
    return null;
};
