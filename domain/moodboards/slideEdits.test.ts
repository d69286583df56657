import { range } from 'es-toolkit';

import { buildColorItem, buildImageItem, buildSlide } from '@/tests/support/moodboardBuilders';

import { MAX_MOODBOARD_SLIDES } from './limits';
import { applyLayout, insertSlide, toggleSlideItem } from './slideEdits';

const ITEMS = [buildImageItem('a'), buildImageItem('b'), buildImageItem('c'), buildColorItem('rust')];

test('keeps the chosen image and fills the second cell when a slide becomes a pair', () => {
    const slide = buildSlide('s', { layout: 'image', itemIds: ['c'] });

    expect(applyLayout(slide, 'pair', ITEMS).itemIds).toEqual(['c', 'a']);
});

test('drops the items that the new layout cannot show', () => {
    expect(applyLayout(buildSlide('s', { itemIds: ['a', 'b'] }), 'palette', ITEMS).itemIds).toEqual(['rust']);
});

test('replaces the earliest item of a full slide', () => {
    const slide = buildSlide('s', { layout: 'pair', itemIds: ['a', 'b'] });

    expect(toggleSlideItem(slide, 'c').itemIds).toEqual(['b', 'c']);
});

test('refuses a slide beyond the limit', () => {
    const content = { items: [], slides: range(MAX_MOODBOARD_SLIDES).map((index) => buildSlide(`slide-${index}`)) };

    expect(() => insertSlide(content, buildSlide('extra'), 0)).toThrow(
        expect.objectContaining({ code: 'presentation_full' }),
    );
});
