import { getMoodboardPrefix } from '@/domain/moodboards/storageKeys';

import { deleteObjectsUnder } from '../media/deleteObjects';
import { findOwnRecord } from '../operations/access';
import { deleteOwnRecord } from '../operations/deleteOwnRecord';
import type { OperationHandler } from '../operations/types';

/** The files go first, so that an interrupted deletion leaves a board that its owner can delete again. */
export const deleteMoodboard: OperationHandler<'deleteMoodboard'> = async (context, { workspaceId, moodboardId }) => {
    const target = { workspaceId, id: moodboardId };
    if ((await findOwnRecord(context, 'moodboards', { ...target, userId: context.userId })) === null) return null;

    const prefix = getMoodboardPrefix(target);
    await deleteObjectsUnder(context.objectStore, prefix);
    await deleteOwnRecord(context, 'moodboards', {
        ...target,
        describeDeletion: ({ title }) => ({ type: 'moodboard_deleted', targetName: title }),
    });
    // Another tab may have stored an image since the files were listed.
    await deleteObjectsUnder(context.objectStore, prefix);
    return null;
};
