import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { buildImageItem, getIds } from '@/tests/support/moodboardBuilders';

import { MAX_MOODBOARD_ITEMS } from './limits';
import { generateSlides, getSlideItems } from './slides';

const generateForTypes = (types) => {
    const items = types.map((type, index) => buildImageItem(`item-${index}`, { type }));
    return { items, slides: generateSlides({ title: 'Loft', caption: '', items, createId: randomUUID }) };
};

test('orders a first presentation as title, main image, other images, materials, colors and products', () => {
    const { slides } = generateForTypes(['product', 'color', 'material', 'image', 'image', 'image']);

    expect(slides.map(({ layout }) => layout)).toEqual(['title', 'image', 'pair', 'grid', 'palette', 'products']);
});

test('splits five products into slides of three and two', () => {
    const { slides } = generateForTypes(Array(5).fill('product'));

    expect(slides.slice(1).map(({ itemIds }) => itemIds.length)).toEqual([3, 2]);
});

test('shows every item of any board in its first presentation', () => {
    const typeArbitrary = fc.constantFrom('image', 'material', 'color', 'product');
    fc.assert(
        fc.property(fc.array(typeArbitrary, { maxLength: MAX_MOODBOARD_ITEMS, size: 'max' }), (types) => {
            const { items, slides } = generateForTypes(types);
            const shownItems = slides.flatMap((slide) => getSlideItems(slide, items));
            expect(new Set(getIds(shownItems))).toEqual(new Set(getIds(items)));
        }),
    );
});
