import { DomainError } from '@/domain/errors/DomainError';
import type { Asset } from '@/domain/records/asset';
import type { FileDeletion } from '@/domain/records/cleanup';

import { addActivityEvent } from '../activity/addActivityEvent';
import { addFileDeletion, completeFileDeletions } from '../cleanup/fileDeletions';
import { findRecord } from '../database/readRecords';
import { deleteRecord, runTransaction, updateRecord, type TransactionScope } from '../database/writeRecords';
import { findOwnRecord, getMembership, getOpenProject } from '../operations/access';
import type { OperationHandler } from '../operations/types';

const deleteVideoRecord = async (scope: TransactionScope, video: Asset): Promise<FileDeletion> => {
    const { id, workspaceId, projectId, ownerId } = video;
    const project = await getOpenProject(scope, video);
    const actor = await getMembership(scope, { workspaceId, userId: ownerId });
    // A video and its job share one id.
    const job = await findRecord(scope, 'generationJobs', id);

    deleteRecord(scope, 'assets', id);
    if (job !== null) updateRecord(scope, 'generationJobs', { id, isResultDeleted: true });
    addActivityEvent(scope, { actor, type: 'video_deleted', targetId: id, targetName: project.name, projectId });
    return addFileDeletion(scope, [video.storageKey]);
};

/** The poster stays as its job's image in the queue, and is deleted with the project. */
export const deleteVideo: OperationHandler<'deleteVideo'> = async (context, { workspaceId, assetId }) => {
    const fileDeletions = await runTransaction(context.firestore, async (scope) => {
        const asset = await findOwnRecord(scope, 'assets', { workspaceId, id: assetId, userId: context.userId });
        if (asset === null) return [];
        if (asset.kind !== 'video') throw new DomainError('invalid_input', `asset ${assetId} has kind ${asset.kind}`);
        return [await deleteVideoRecord(scope, asset)];
    });
    await completeFileDeletions(context, fileDeletions);
    return null;
};
