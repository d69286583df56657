import { buildImageItem, buildSlide } from '@/tests/support/moodboardBuilders';

import { createPresentationDocument } from './createPresentationDocument';

const renderBody = (items, slides) =>
    createPresentationDocument({ title: 'Loft', items, slides }, new Map([['a', 'data:image/jpeg;base64,AA==']])).body
        .source;

test('prints one page per slide', () => {
    expect(renderBody([], [buildSlide('first'), buildSlide('second')]).match(/class="page"/g)).toHaveLength(2);
});

test('keeps markup in a heading, caption or label as text', () => {
    const text = '"><script>';
    const slide = buildSlide('s', { title: text, caption: text, itemIds: ['a'] });

    expect(renderBody([buildImageItem('a', { label: text })], [slide])).not.toContain('<script>');
});
