import fc from 'fast-check';

import { buildImageItem, buildSlide, getIds } from '@/tests/support/moodboardBuilders';

import { MAX_NAME_LENGTH } from '../limits';
import { slideLayoutSchema } from '../records/moodboard';
import { LANDSCAPE_SLIDE_SIZE, layOutSlide } from './layOutSlide';
import { MAX_SLIDE_CAPTION_LENGTH } from './limits';
import { SLIDE_LAYOUTS } from './slides';

const PORTRAIT_SIZE = { width: 540, height: 1000 };
const TOLERANCE = 1e-6;

const getPictureFrames = (slideFields, items, size) =>
    layOutSlide(buildSlide('s', { ...slideFields, itemIds: getIds(items) }), items, size)
        .filter(({ kind }) => kind === 'item')
        .map(({ frame }) => frame);

test('sets a pair side by side in landscape', () => {
    const items = [buildImageItem('a'), buildImageItem('b')];
    const [first, second] = getPictureFrames({ layout: 'pair' }, items, LANDSCAPE_SLIDE_SIZE);

    expect(second.x).toBeGreaterThan(first.x + first.width);
});

test('stacks a pair in portrait', () => {
    const items = [buildImageItem('a'), buildImageItem('b')];
    const [first, second] = getPictureFrames({ layout: 'pair' }, items, PORTRAIT_SIZE);

    expect(second.y).toBeGreaterThan(first.y + first.height);
});

test('keeps a landscape photo wider than high on a portrait slide', () => {
    const [frame] = getPictureFrames({ layout: 'image' }, [buildImageItem('a')], PORTRAIT_SIZE);

    expect(frame.width).toBeGreaterThan(frame.height);
});

test('reserves more lines for Japanese than for as many Latin characters', () => {
    const countLines = (caption) =>
        layOutSlide(buildSlide('s', { caption }), [], LANDSCAPE_SLIDE_SIZE)[0].paragraphs[0].maxLineCount;

    expect(countLines('木'.repeat(60))).toBeGreaterThan(countLines('a'.repeat(60)));
});

test('keeps every picture inside the slide for any layout, item count and text', () => {
    const slideArbitrary = fc.record({
        layout: fc.constantFrom(...slideLayoutSchema.options),
        title: fc.string({ maxLength: MAX_NAME_LENGTH, size: 'max' }),
        caption: fc.string({ maxLength: MAX_SLIDE_CAPTION_LENGTH, size: 'max' }),
    });
    const sizeArbitrary = fc.constantFrom(LANDSCAPE_SLIDE_SIZE, PORTRAIT_SIZE, { width: 540, height: 720 });

    fc.assert(
        fc.property(slideArbitrary, fc.integer({ min: 1, max: 6 }), sizeArbitrary, (slide, itemCount, size) => {
            const [type] = SLIDE_LAYOUTS[slide.layout].itemTypes;
            const items = Array.from({ length: itemCount }, (_, index) =>
                buildImageItem(`${index}`, { type, label: 'A' }),
            );
            for (const { x, y, width, height } of getPictureFrames(slide, items, size)) {
                expect(Math.min(width, height)).toBeGreaterThan(0);
                expect(Math.min(x, y, size.width - x - width, size.height - y - height)).toBeGreaterThan(-TOLERANCE);
            }
        }),
    );
});
