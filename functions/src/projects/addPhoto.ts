import { randomUUID } from 'node:crypto';

import { DomainError } from '@/domain/errors/DomainError';
import type { OperationInput } from '@/domain/operations/operations';
import type { StoredImage } from '@/domain/records/storedImage';
import { getProjectPrefix } from '@/domain/storageKeys';

import { addActivityEvent } from '../activity/addActivityEvent';
import { findRecord } from '../database/readRecords';
import { createRecord, runTransaction, updateRecord } from '../database/writeRecords';
import { deleteObjectsUnder } from '../media/deleteObjects';
import { storeUploadedImage } from '../media/storeUploadedImage';
import { assertOwnUpload, getMembership, getOpenProject, getWorkspaceRecord } from '../operations/access';
import type { OperationContext, OperationHandler } from '../operations/types';

type AddPhotoInput = OperationInput<'addPhoto'>;

/** Does nothing when a simultaneous retry has committed the photo first. */
const commitPhoto = (
    { firestore, userId }: OperationContext,
    { workspaceId, projectId, assetId, sourceScanId }: AddPhotoInput,
    image: StoredImage,
): Promise<void> =>
    runTransaction(firestore, async (scope) => {
        const project = await getOpenProject(scope, { workspaceId, projectId });
        const actor = await getMembership(scope, { workspaceId, userId });
        if ((await findRecord(scope, 'assets', assetId)) !== null) return;

        const createdAt = Date.now();
        createRecord(scope, 'assets', {
            ...image,
            id: assetId,
            workspaceId,
            projectId,
            ownerId: userId,
            kind: 'photo',
            sourceScanId,
            durationSeconds: null,
            createdAt,
        });
        updateRecord(scope, 'projects', { id: projectId, cover: project.cover ?? image, updatedAt: createdAt });
        addActivityEvent(scope, { actor, type: 'photo_added', targetId: assetId, targetName: project.name, projectId });
    });

const importPhoto = async (context: OperationContext, input: AddPhotoInput): Promise<void> => {
    await getOpenProject(context, input);
    const { workspaceId, sourceScanId } = input;
    if (sourceScanId !== null) await getWorkspaceRecord(context, 'scans', { workspaceId, id: sourceScanId });

    // The server names the directory, so that an `assetId` from a device can never overwrite stored files.
    const keyPrefix = `${getProjectPrefix(input)}assets/${randomUUID()}/`;
    try {
        await commitPhoto(context, input, await storeUploadedImage(context, { uploadKey: input.uploadKey, keyPrefix }));
    } finally {
        const asset = await findRecord(context, 'assets', input.assetId);
        if (!asset?.storageKey.startsWith(keyPrefix)) await deleteObjectsUnder(context.objectStore, keyPrefix);
    }
};

export const addPhoto: OperationHandler<'addPhoto'> = async (context, input) => {
    assertOwnUpload(input.uploadKey, context.userId);

    const asset = await findRecord(context, 'assets', input.assetId);
    if (asset === null) {
        await importPhoto(context, input);
    } else if (asset.ownerId !== context.userId || asset.projectId !== input.projectId) {
        throw new DomainError('invalid_input', `assetId ${input.assetId} is already in use`);
    }
    await context.objectStore.delete(input.uploadKey);
    return null;
};
