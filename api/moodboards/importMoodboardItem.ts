import { addCollageItem, addItem } from '@/domain/moodboards/itemEdits';
import type { MoodboardImageSource } from '@/domain/operations/moodboardOperations';
import type { CatalogItem } from '@/domain/records/catalogItem';
import type { CollageItem, Moodboard, MoodboardImage } from '@/domain/records/moodboard';
import type { PickedPhoto, Services } from '@/services/types';

import { uploadFile } from '../actions/uploadFile';
import { callOperation } from '../callOperation';
import type { ContentEdit } from './createEditorStore';

export type ItemSource =
    | { kind: 'upload'; type: CollageItem['type']; photo: PickedPhoto }
    | { kind: 'asset'; assetId: string }
    | { kind: 'catalog'; type: 'material' | 'product'; catalogItem: CatalogItem };

/** Stores the board's copy of the image of `source`, and resolves to the edit that adds the item showing it. */
export const importMoodboardItem = async (
    services: Services,
    { workspaceId, id: moodboardId, ownerId }: Moodboard,
    { id, source }: { id: string; source: ItemSource },
): Promise<ContentEdit> => {
    const storeImage = (imageSource: MoodboardImageSource): Promise<MoodboardImage> =>
        callOperation(services, 'storeMoodboardImage', { workspaceId, moodboardId, imageId: id, source: imageSource });

    if (source.kind === 'upload') {
        const uploadKey = await uploadFile(services, {
            userId: ownerId,
            uploadId: id,
            file: await source.photo.prepare(),
        });
        const storedImage = await storeImage({ kind: 'upload', uploadKey });
        return (content) => addCollageItem(content, { ...storedImage, id, type: source.type, ref: null, label: '' });
    }
    if (source.kind === 'asset') {
        const storedImage = await storeImage(source);
        return (content) => addCollageItem(content, { ...storedImage, id, type: 'image', ref: null, label: '' });
    }

    const { type, catalogItem } = source;
    const fields = { id, ref: catalogItem.id, label: catalogItem.name };
    if (type === 'product' && catalogItem.images.length === 0) {
        return (content) => addItem(content, { ...fields, type, image: null, palette: [] });
    }
    const item = { ...fields, ...(await storeImage({ kind: 'catalog', catalogItemId: catalogItem.id })) };
    return (content) =>
        type === 'product' ? addItem(content, { ...item, type }) : addCollageItem(content, { ...item, type });
};
