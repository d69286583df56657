import { DomainError } from '@/domain/errors/DomainError';
import { getMoodboardPrefix } from '@/domain/moodboards/storageKeys';
import type { MoodboardImageSource } from '@/domain/operations/moodboardOperations';
import type { MoodboardImage } from '@/domain/records/moodboard';
import { pickStoredImage } from '@/domain/records/storedImage';

import { getRecord } from '../database/readRecords';
import { runTransaction, updateRecord } from '../database/writeRecords';
import { assertStorageAvailable } from '../media/assertStorageAvailable';
import { copyStoredImage } from '../media/copyStoredImage';
import { deleteObjectsUnder } from '../media/deleteObjects';
import { storeUploadedImage } from '../media/storeUploadedImage';
import { assertOwner, getWorkspaceRecord } from '../operations/access';
import type { OperationContext, OperationHandler } from '../operations/types';
import { extractPalette } from './extractPalette';

type SourceImage = Omit<MoodboardImage, 'palette'>;

const getAssetImage = async (context: OperationContext, workspaceId: string, id: string): Promise<SourceImage> => {
    const asset = await getWorkspaceRecord(context, 'assets', { workspaceId, id });
    if (asset.kind === 'video') throw new DomainError('invalid_input', `asset ${id} is a video`);
    const image = pickStoredImage(asset);
    return asset.sourceScanId === null ? { image } : { image, isFromScan: true };
};

const getCatalogImage = async (context: OperationContext, id: string): Promise<SourceImage> => {
    const [image] = (await getRecord(context, 'catalogItems', id)).images;
    if (image === undefined) throw new DomainError('catalog_image_missing', `catalog item ${id} has no images`);
    return { image };
};

const storeSourceImage = async (
    context: OperationContext,
    { workspaceId, source, keyPrefix }: { workspaceId: string; source: MoodboardImageSource; keyPrefix: string },
): Promise<SourceImage> => {
    if (source.kind === 'upload') {
        return { image: await storeUploadedImage(context, { uploadKey: source.uploadKey, keyPrefix }) };
    }

    const original = await (source.kind === 'asset'
        ? getAssetImage(context, workspaceId, source.assetId)
        : getCatalogImage(context, source.catalogItemId));
    await assertStorageAvailable(context, original.image.byteSize);
    return { ...original, image: await copyStoredImage(context.objectStore, { image: original.image, keyPrefix }) };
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
        const copy = await storeSourceImage(context, { workspaceId, source, keyPrefix });
        const { image } = copy;
        const palette = await extractPalette(await objectStore.read(image.thumbnailKey));
        const countedByteSize = earlierFiles.find(({ key }) => key === image.storageKey)?.byteSize ?? 0;
        await addStoredBytes(context, moodboardId, image.byteSize - countedByteSize);
        if (source.kind === 'upload') await objectStore.delete(source.uploadKey);
        return { ...copy, palette };
    } catch (error) {
        if (earlierFiles.length === 0) await deleteObjectsUnder(objectStore, keyPrefix);
        throw error;
    }
};
