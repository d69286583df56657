import { range } from 'es-toolkit';

import { buildColorItem, buildImageItem, buildSlide, getIds } from '@/tests/support/moodboardBuilders';

import { addCollageItem, addItem, moveItem, removeItem } from './itemEdits';
import { MAX_MOODBOARD_ITEMS } from './limits';

const buildContent = (items, slides = []) => ({ items, slides });

test('gives the image that starts a collage the full width', () => {
    const { items } = addCollageItem(buildContent([buildColorItem('rust')]), buildImageItem('room'));

    expect(items[1]).toMatchObject({ columnSpan: 3, rowSpan: 2 });
});

test('refuses an item beyond the limit', () => {
    const content = buildContent(range(MAX_MOODBOARD_ITEMS).map((index) => buildColorItem(`color-${index}`)));

    expect(() => addItem(content, buildColorItem('extra'))).toThrow(
        expect.objectContaining({ code: 'moodboard_full' }),
    );
});

test('takes a removed item off its slides', () => {
    const content = buildContent(
        [buildImageItem('a'), buildImageItem('b')],
        [buildSlide('s', { itemIds: ['a', 'b'] })],
    );

    expect(removeItem(content, 'a').slides[0].itemIds).toEqual(['b']);
});

test.each([
    ['a', 'c', ['b', 'c', 'a']],
    ['c', 'a', ['c', 'a', 'b']],
    ['a', 'missing', ['a', 'b', 'c']],
])('moves item %s to the index of %s', (movedId, targetId, expectedIds) => {
    const content = buildContent(['a', 'b', 'c'].map((id) => buildImageItem(id)));

    expect(getIds(moveItem(content, movedId, targetId).items)).toEqual(expectedIds);
});
