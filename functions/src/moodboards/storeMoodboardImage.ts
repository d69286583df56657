import { DomainError } from '@/domain/errors/DomainError';
import { getMoodboardPrefix } from '@/domain/moodboards/storageKeys';
import type { MoodboardImageSource } from '@/domain/operations/moodboardOperations';
import { pickStoredImage, type StoredImage } from '@/domain/records/storedImage';

import { getRecord } from '../database/readRecords';
import { runTransaction, updateRecord } from '../database/writeRecords';
import { assertStorageAvailable } from '../media/assertStorageAvailable';
import { copyStoredImage } from '../media/copyStoredImage';
import { deleteObjectsUnder } from '../media/deleteObjects';
import { storeUploadedImage } from '../media/storeUploadedImage';
import { assertOwner, getWorkspaceRecord } from '../operations/access';
import type { OperationContext, OperationHandler } from '../operations/types';
import { extractPalette } from './extractPalette';

const getAssetImage = async (context: OperationContext, workspaceId: string, id: string): Promise<StoredImage> => {
    const asset = await getWorkspaceRecord(context, 'assets', { workspaceId, id });
    if (asset.kind === 'video') throw new DomainError('invalid_input', `asset ${id} is a video`);
    return pickStoredImage(asset);
};

const getCatalogImage = async (context: OperationContext, id: string): Promise<StoredImage> => {
    const [image] = (await getRecord(context, 'catalogItems', id)).images;
    if (image === undefined) throw new DomainError('catalog_image_missing', `catalog item ${id} has no images`);
    return image;
};

const storeSourceImage = async (
    context: OperationContext,
    { workspaceId, source, keyPrefix }: { workspaceId: string; source: MoodboardImageSource; keyPrefix: string },
): Promise<StoredImage> => {
    if (source.kind === 'upload') return storeUploadedImage(context, { uploadKey: source.uploadKey, keyPrefix });

    const image = await (source.kind === 'asset'
        ? getAssetImage(context, workspaceId, source.assetId)
        : getCatalogImage(context, source.catalogItemId));
    await assertStorageAvailable(context, image.byteSize);
    return copyStoredImage(context.objectStore, { image, keyPrefix });
};

/** Rejects with `not_found` when the board was deleted while its image was being stored. */
const addStoredBytes = ({ firestore }: OperationContext, id: string, addedByteCount: number): Promise<void> =>
    runTransaction(firestore, async (scope) => {
        const { byteSize } = await getRecord(scope, 'moodboards', id);
        updateRecord(scope, 'moodboards', { id, byteSize: byteSize + addedByteCount });
    });

export const storeMoodboardImage: OperationHandler<'storeMoodboardImage'> = async (context, input) => {
    const { objectStore, userId } = context;
    const { workspaceId, moodboardId, imageId, source } = input;
    const moodboard = await getWorkspaceRecord(context, 'moodboards', { workspaceId, id: moodboardId });
    assertOwner(moodboard, userId);

    const keyPrefix = `${getMoodboardPrefix(moodboard)}${imageId}/`;
    // A retry after a lost reply overwrites these files, whose size the board has counted already.
    const earlierFiles = await objectStore.list(keyPrefix);
    try {
        const image = await storeSourceImage(context, { workspaceId, source, keyPrefix });
        const palette = await extractPalette(await objectStore.read(image.thumbnailKey));
        const countedByteSize = earlierFiles.find(({ key }) => key === image.storageKey)?.byteSize ?? 0;
        await addStoredBytes(context, moodboardId, image.byteSize - countedByteSize);
        if (source.kind === 'upload') await objectStore.delete(source.uploadKey);
        return { image, palette };
    } catch (error) {
        if (earlierFiles.length === 0) await deleteObjectsUnder(objectStore, keyPrefix);
        throw error;
    }
};
