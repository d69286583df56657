import type { CollageItem, ColorItem, MoodboardItem, MoodboardItemType, ProductItem } from '../records/moodboard';
import type { StoredImage } from '../records/storedImage';

type ItemGroups = { collageItems: CollageItem[]; colorItems: ColorItem[]; productItems: ProductItem[] };

export const ITEM_TYPE_NAMES: Record<MoodboardItemType, string> = {
    image: 'Image',
    material: 'Material',
    color: 'Color',
    product: 'Product',
};

export const isCollageItem = (item: MoodboardItem): item is CollageItem =>
    item.type === 'image' || item.type === 'material';

/** Splits `items` into the three sections of a board, keeping their order. */
export const groupItems = (items: MoodboardItem[]): ItemGroups => ({
    collageItems: items.filter(isCollageItem),
    colorItems: items.filter((item) => item.type === 'color'),
    productItems: items.filter((item) => item.type === 'product'),
});

export const getSectionName = (item: MoodboardItem): string => (isCollageItem(item) ? 'collage' : item.type);

export const getItemImage = (item: MoodboardItem): StoredImage | null => (item.type === 'color' ? null : item.image);

/** The label, or a substitute for an item without one. */
export const getItemName = (item: MoodboardItem): string =>
    item.label.trim() || (item.type === 'color' ? item.ref : ITEM_TYPE_NAMES[item.type]);
