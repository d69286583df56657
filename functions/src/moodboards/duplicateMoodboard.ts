import { randomUUID } from 'node:crypto';

import { sumBy } from 'es-toolkit';

import { DomainError } from '@/domain/errors/DomainError';
import { getItemImage } from '@/domain/moodboards/items';
import { getMoodboardPrefix } from '@/domain/moodboards/storageKeys';
import type { Moodboard, MoodboardItem } from '@/domain/records/moodboard';

import { findRecord } from '../database/readRecords';
import { createRecord, runTransaction, type TransactionScope } from '../database/writeRecords';
import { assertStorageAvailable } from '../media/assertStorageAvailable';
import { copyStoredImage } from '../media/copyStoredImage';
import { deleteObjectsUnder } from '../media/deleteObjects';
import type { ObjectStore } from '../media/ObjectStore';
import { getPermittedMembership, getWorkspaceRecord } from '../operations/access';
import type { OperationHandler } from '../operations/types';
import { assertOwnImages } from './assertOwnImages';

/** Copies one image at a time, which bounds the memory that a full board takes. */
const copyItems = async (
    objectStore: ObjectStore,
    items: MoodboardItem[],
    prefix: string,
): Promise<MoodboardItem[]> => {
    const copiedItems: MoodboardItem[] = [];
    for (const [index, item] of items.entries()) {
        if (item.type === 'color' || item.image === null) {
            copiedItems.push(item);
        } else {
            const image = await copyStoredImage(objectStore, { image: item.image, keyPrefix: `${prefix}${index}/` });
            copiedItems.push({ ...item, image });
        }
    }
    return copiedItems;
};

/** Copying takes long enough for the owner to be removed, or for the linked project to be deleted. */
const commitCopy = async (scope: TransactionScope, copy: Moodboard): Promise<void> => {
    const { workspaceId, ownerId: userId, projectId } = copy;
    await getPermittedMembership(scope, { workspaceId, userId, permission: 'editMoodboards' });
    const project = projectId === null ? null : await findRecord(scope, 'projects', projectId);
    createRecord(scope, 'moodboards', {
        ...copy,
        projectId: project === null || project.isDeleting ? null : projectId,
    });
};

const hasImageUnder = ({ items }: Moodboard, prefix: string): boolean =>
    items.some((item) => getItemImage(item)?.storageKey.startsWith(prefix));

export const duplicateMoodboard: OperationHandler<'duplicateMoodboard'> = async (context, input) => {
    const { firestore, objectStore, userId } = context;
    const { workspaceId, moodboardId, copyId, title } = input;
    const existingCopy = await findRecord(context, 'moodboards', copyId);
    if (existingCopy?.ownerId === userId && existingCopy.workspaceId === workspaceId) return null;
    if (existingCopy !== null) throw new DomainError('invalid_input', `copyId ${copyId} is already in use`);

    const original = await getWorkspaceRecord(context, 'moodboards', { workspaceId, id: moodboardId });
    assertOwnImages(original);
    const byteSize = sumBy(original.items, (item) => getItemImage(item)?.byteSize ?? 0);
    await assertStorageAvailable(context, byteSize);

    // Each attempt has its own directory, so that a failed one removes nothing of a simultaneous retry.
    const prefix = `${getMoodboardPrefix({ workspaceId, id: copyId })}${randomUUID()}/`;
    try {
        const items = await copyItems(objectStore, original.items, prefix);
        const createdAt = Date.now();
        const copy = { ...original, id: copyId, ownerId: userId, title, items, byteSize, revision: 0, createdAt };
        await runTransaction(firestore, (scope) => commitCopy(scope, { ...copy, updatedAt: createdAt }));
    } catch (error) {
        // A commit can succeed although its reply is lost, and then the files must stay.
        const storedCopy = await findRecord(context, 'moodboards', copyId);
        if (storedCopy === null || !hasImageUnder(storedCopy, prefix)) await deleteObjectsUnder(objectStore, prefix);
        throw error;
    }
    return null;
};
