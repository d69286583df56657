import { DomainError } from '../errors/DomainError';
import type { CollageItem, MoodboardContent, MoodboardImage, MoodboardItem } from '../records/moodboard';
import { isCollageItem } from './items';
import { COLLAGE_COLUMN_COUNT, MAX_MOODBOARD_ITEMS } from './limits';
import { moveById } from './moveById';
import type { CellSpan } from './packCollage';

const MAIN_IMAGE_SPAN: CellSpan = { columnSpan: COLLAGE_COLUMN_COUNT, rowSpan: 2 };
const MAIN_PORTRAIT_SPAN: CellSpan = { columnSpan: 2, rowSpan: 3 };
const DEFAULT_SPAN: CellSpan = { columnSpan: 1, rowSpan: 1 };

export const assertItemCapacity = ({ items }: MoodboardContent, addedCount: number): void => {
    if (items.length + addedCount > MAX_MOODBOARD_ITEMS) {
        throw new DomainError('moodboard_full', `${items.length} + ${addedCount} items exceed ${MAX_MOODBOARD_ITEMS}`);
    }
};

export const addItem = (content: MoodboardContent, item: MoodboardItem): MoodboardContent => {
    assertItemCapacity(content, 1);
    return { ...content, items: [...content.items, item] };
};

const getMainSpan = ({ image }: MoodboardImage): CellSpan =>
    image.height > image.width ? MAIN_PORTRAIT_SPAN : MAIN_IMAGE_SPAN;

/** An image that starts the collage gets a large tile; everything else gets one cell. */
export const addCollageItem = (
    content: MoodboardContent,
    item: Omit<CollageItem, keyof CellSpan>,
): MoodboardContent => {
    const isMainImage = item.type === 'image' && !content.items.some(isCollageItem);
    return addItem(content, { ...item, ...(isMainImage ? getMainSpan(item) : DEFAULT_SPAN) });
};

export const replaceItem = (content: MoodboardContent, changedItem: MoodboardItem): MoodboardContent => ({
    ...content,
    items: content.items.map((item) => (item.id === changedItem.id ? changedItem : item)),
});

/** Also takes the item off every slide. */
export const removeItem = ({ items, slides }: MoodboardContent, itemId: string): MoodboardContent => ({
    items: items.filter(({ id }) => id !== itemId),
    slides: slides.map((slide) => ({ ...slide, itemIds: slide.itemIds.filter((id) => id !== itemId) })),
});

export const moveItem = (content: MoodboardContent, itemId: string, targetId: string): MoodboardContent => ({
    ...content,
    items: moveById(content.items, itemId, targetId),
});
