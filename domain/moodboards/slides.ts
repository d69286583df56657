import { chunk, compact } from 'es-toolkit';

import type { MoodboardItem, MoodboardItemType, Slide, SlideLayout } from '../records/moodboard';
import { MAX_MOODBOARD_SLIDES } from './limits';

type LayoutDefinition = { name: string; itemTypes: MoodboardItemType[]; maxItemCount: number };

const PICTURE_TYPES: MoodboardItemType[] = ['image', 'material', 'product'];

export const SLIDE_LAYOUTS: Record<SlideLayout, LayoutDefinition> = {
    title: { name: 'Title', itemTypes: PICTURE_TYPES, maxItemCount: 1 },
    image: { name: 'Full image', itemTypes: PICTURE_TYPES, maxItemCount: 1 },
    pair: { name: 'Pair', itemTypes: PICTURE_TYPES, maxItemCount: 2 },
    grid: { name: 'Grid', itemTypes: PICTURE_TYPES, maxItemCount: 6 },
    palette: { name: 'Palette', itemTypes: ['color', 'material'], maxItemCount: 6 },
    products: { name: 'Products', itemTypes: ['product'], maxItemCount: 4 },
};

export const getLayoutCandidates = (layout: SlideLayout, items: MoodboardItem[]): MoodboardItem[] =>
    items.filter(({ type }) => SLIDE_LAYOUTS[layout].itemTypes.includes(type));

/** The items that `slide` shows, in its order. An id that is missing or does not suit the layout is skipped. */
export const getSlideItems = ({ layout, itemIds }: Slide, items: MoodboardItem[]): MoodboardItem[] => {
    const candidates = getLayoutCandidates(layout, items);
    const slideItems = compact(itemIds.map((itemId) => candidates.find(({ id }) => id === itemId)));
    return slideItems.slice(0, SLIDE_LAYOUTS[layout].maxItemCount);
};

/** Splits `items` into the fewest slides of similar size, so that no slide is left with a single remainder. */
const splitIntoSlides = (layout: SlideLayout, title: string, items: MoodboardItem[]): Omit<Slide, 'id'>[] => {
    if (items.length === 0) return [];
    const slideCount = Math.ceil(items.length / SLIDE_LAYOUTS[layout].maxItemCount);
    return chunk(items, Math.ceil(items.length / slideCount)).map((slideItems) => ({
        layout,
        title,
        caption: '',
        itemIds: slideItems.map(({ id }) => id),
    }));
};

type GenerationOptions = { title: string; caption: string; items: MoodboardItem[]; createId: () => string };

/** A first presentation that shows every item: title, main image, other images, materials, colors and products. */
export const generateSlides = ({ title, caption, items, createId }: GenerationOptions): Slide[] => {
    const filterByType = (itemType: MoodboardItemType): MoodboardItem[] =>
        items.filter(({ type }) => type === itemType);
    const mainImages = filterByType('image').slice(0, 1);
    const otherImages = filterByType('image').slice(1);
    const otherImagesLayout = (['image', 'pair'] as const)[otherImages.length - 1] ?? 'grid';

    const slides: Omit<Slide, 'id'>[] = [
        { layout: 'title', title, caption, itemIds: mainImages.map(({ id }) => id) },
        ...splitIntoSlides('image', mainImages[0]?.label ?? '', mainImages),
        ...splitIntoSlides(otherImagesLayout, 'Atmosphere', otherImages),
        ...splitIntoSlides('grid', 'Materials', filterByType('material')),
        ...splitIntoSlides('palette', 'Colors', filterByType('color')),
        ...splitIntoSlides('products', 'Products', filterByType('product')),
    ];
    return slides.slice(0, MAX_MOODBOARD_SLIDES).map((slide) => ({ ...slide, id: createId() }));
};
