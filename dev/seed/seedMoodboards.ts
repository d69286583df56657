import { sumBy } from 'es-toolkit';

import { getItemImage } from '@/domain/moodboards/items';
import { getMoodboardPrefix } from '@/domain/moodboards/storageKeys';
import type { Moodboard, MoodboardContent, MoodboardItem } from '@/domain/records/moodboard';
import { addActivityEvent } from '@/functions/src/activity/addActivityEvent';
import { runTransaction, setRecord } from '@/functions/src/database/writeRecords';
import { extractPalette } from '@/functions/src/moodboards/extractPalette';

import { SEED_WORKSPACE_ID } from './accounts';
import { SEED_MOODBOARDS, type SeedMoodboard, type SeedPicture } from './moodboards';
import { getSeedMembership, getTimeHoursAgo, storeSeedImage, type SeedContext } from './seedContext';

const MEDIA_DIRECTORIES = { image: 'rooms', material: 'materials', product: 'products' };

/** Stores the images of `seed` under the prefix of `board`. */
export const buildSeedContent = async (
    context: SeedContext,
    board: Pick<Moodboard, 'workspaceId' | 'id'>,
    seed: SeedMoodboard,
): Promise<MoodboardContent> => {
    const buildItem = async (
        type: keyof typeof MEDIA_DIRECTORIES,
        [name, label, columnSpan = 1, rowSpan = 1]: SeedPicture,
    ): Promise<MoodboardItem> => {
        const image = await storeSeedImage(context, {
            fileName: `${MEDIA_DIRECTORIES[type]}/${name}.jpg`,
            keyPrefix: `${getMoodboardPrefix(board)}${name}/`,
        });
        const palette = await extractPalette(await context.objectStore.read(image.thumbnailKey));
        const fields = { id: name, label, image, palette };
        if (type === 'product') return { ...fields, type, ref: name };
        return { ...fields, type, ref: type === 'material' ? name : null, columnSpan, rowSpan };
    };

    const pictureItems = await Promise.all([
        buildItem('image', seed.mainImage),
        ...seed.materials.map((picture) => buildItem('material', picture)),
        ...seed.images.map((picture) => buildItem('image', picture)),
        ...seed.products.map((picture) => buildItem('product', picture)),
    ]);
    const colorItems = seed.colors.map(
        ([ref, label]) => ({ id: label.toLowerCase(), type: 'color', ref, label }) as const,
    );
    const slides = seed.slides.map(([layout, title, caption, itemIds], index) => ({
        id: `slide-${index + 1}`,
        layout,
        title,
        caption,
        itemIds,
    }));
    return { items: [...pictureItems, ...colorItems], slides };
};

const seedMoodboard = async (context: SeedContext, seed: SeedMoodboard): Promise<void> => {
    const { id, title, projectId, owner } = seed;
    const createdAt = getTimeHoursAgo(seed.hoursAgo);
    const board = { id, title, projectId, workspaceId: SEED_WORKSPACE_ID, ownerId: owner.userId, revision: 1 };
    const content = await buildSeedContent(context, board, seed);
    const byteSize = sumBy(content.items, (item) => getItemImage(item)?.byteSize ?? 0);

    await runTransaction(context.firestore, async (scope) => {
        setRecord(scope, 'moodboards', { ...board, ...content, byteSize, createdAt, updatedAt: createdAt });
        const event = { actor: getSeedMembership(owner), targetId: id, targetName: title, projectId, createdAt };
        addActivityEvent(scope, { ...event, type: 'moodboard_created' });
    });
};

export const seedMoodboards = async (context: SeedContext): Promise<void> => {
    await Promise.all(SEED_MOODBOARDS.map((seed) => seedMoodboard(context, seed)));
};
