import { DomainError } from '@/domain/errors/DomainError';

import { findOwnRecord, getOpenProject } from '../operations/access';
import { deleteOwnRecord } from '../operations/deleteOwnRecord';
import type { OperationHandler } from '../operations/types';

/** The poster stays as its job's picture in the queue, and goes with the project. */
export const deleteVideo: OperationHandler<'deleteVideo'> = async (context, { workspaceId, assetId }) => {
    const target = { workspaceId, id: assetId };
    const asset = await findOwnRecord(context, 'assets', { ...target, userId: context.userId });
    if (asset === null) return null;
    if (asset.kind !== 'video') throw new DomainError('invalid_input', `asset ${assetId} has kind ${asset.kind}`);

    const project = await getOpenProject(context, asset);
    await deleteOwnRecord(context, 'assets', {
        ...target,
        describeDeletion: () => ({ type: 'video_deleted', targetName: project.name, projectId: project.id }),
        getFileKeys: ({ storageKey }) => [storageKey],
    });
    return null;
};
