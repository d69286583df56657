import { DomainError } from '@/domain/errors/DomainError';
import type { Asset } from '@/domain/records/asset';
import type { FileDeletion } from '@/domain/records/cleanup';

import { addActivityEvent } from '../activity/addActivityEvent';
import { addFileDeletion, completeFileDeletions } from '../cleanup/fileDeletions';
import { buildQuery } from '../database/readRecords';
import { deleteRecord, runTransaction, updateRecord, type TransactionScope } from '../database/writeRecords';
import { findOwnRecord, getMembership, getOpenProject } from '../operations/access';
import type { OperationHandler } from '../operations/types';
import { findAutomaticCover } from './findAutomaticCover';

const isUsedAsSource = async ({ firestore, transaction }: TransactionScope, { id }: Asset): Promise<boolean> => {
    const queries = [
        buildQuery(firestore, 'versions', { sourceAssetId: id }),
        buildQuery(firestore, 'generationJobs', {}).where('inputAssetIds', 'array-contains', id),
    ];
    const snapshots = await Promise.all(queries.map((query) => transaction.get(query.select().limit(1))));
    return snapshots.some(({ empty }) => !empty);
};

const deletePhotoRecord = async (scope: TransactionScope, photo: Asset): Promise<FileDeletion[]> => {
    const { id, workspaceId, projectId, ownerId } = photo;
    const project = await getOpenProject(scope, photo);
    const actor = await getMembership(scope, { workspaceId, userId: ownerId });
    const isSource = await isUsedAsSource(scope, photo);
    const coverChanges = project.cover?.storageKey === photo.storageKey && {
        coverAssetId: null,
        cover: await findAutomaticCover(scope, { project, excludedAssetId: id }),
    };

    deleteRecord(scope, 'assets', id);
    updateRecord(scope, 'projects', { ...coverChanges, id: projectId, updatedAt: Date.now() });
    addActivityEvent(scope, { actor, type: 'photo_deleted', targetId: id, targetName: project.name, projectId });
    return isSource ? [] : [addFileDeletion(scope, [photo.storageKey, photo.previewKey, photo.thumbnailKey])];
};

/** The files of a photo that a proposal was made from stay as its "Before", and go with the project. */
export const deletePhoto: OperationHandler<'deletePhoto'> = async (context, { workspaceId, assetId }) => {
    const fileDeletions = await runTransaction(context.firestore, async (scope) => {
        const asset = await findOwnRecord(scope, 'assets', { workspaceId, id: assetId, userId: context.userId });
        if (asset === null) return [];
        if (asset.kind !== 'photo') throw new DomainError('invalid_input', `asset ${assetId} has kind ${asset.kind}`);
        return deletePhotoRecord(scope, asset);
    });
    await completeFileDeletions(context, fileDeletions);
    return null;
};
