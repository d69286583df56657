import { buildEllipsePoints, buildMark, createMaskSampler } from '@/tests/support/fixtures/marks';

import { getCropRectangle } from './aspectRatio';

const IMAGE = { width: 400, height: 300 };
const WHOLE_IMAGE = getCropRectangle(IMAGE, 'original');

const buildCircle = (turnCount, kind = 'brush') =>
    buildMark(kind, buildEllipsePoints({ x: 200, y: 150, radiusX: 80, turnCount }));
const buildDot = (kind, width) => buildMark(kind, [{ x: 200, y: 150 }], width);

test.each([
    ['meets its start', 1],
    ['stops just short of its start', 0.96],
    ['overshoots its start', 1.2],
])('masks the interior of a stroke that %s', async (_description, turnCount) => {
    const isMasked = await createMaskSampler([buildCircle(turnCount)], WHOLE_IMAGE);

    expect([isMasked(200, 150), isMasked(300, 150)]).toEqual([true, false]);
});

test('masks only the line of an open stroke', async () => {
    const isMasked = await createMaskSampler([buildCircle(0.75)], WHOLE_IMAGE);

    expect([isMasked(120, 150), isMasked(200, 150)]).toEqual([true, false]);
});

test('masks a dot as wide as the brush for a tap', async () => {
    const isMasked = await createMaskSampler([buildDot('brush', 40)], WHOLE_IMAGE);

    expect([isMasked(218, 150), isMasked(222, 150)]).toEqual([true, false]);
});

test('subtracts an eraser mark from the marks before it', async () => {
    const isMasked = await createMaskSampler([buildCircle(1), buildDot('eraser', 40)], WHOLE_IMAGE);

    expect([isMasked(200, 150), isMasked(240, 150)]).toEqual([false, true]);
});

test('masks a brush mark drawn over an erased area', async () => {
    const isMasked = await createMaskSampler([buildDot('eraser', 40), buildDot('brush', 10)], WHOLE_IMAGE);

    expect(isMasked(200, 150)).toBe(true);
});

test('keeps the interior that an eraser circles', async () => {
    const isMasked = await createMaskSampler([buildDot('brush', 280), buildCircle(1, 'eraser')], WHOLE_IMAGE);

    expect([isMasked(200, 150), isMasked(120, 150)]).toEqual([true, false]);
});

test('leaves arrows out of the mask', async () => {
    const isMasked = await createMaskSampler(
        [{ kind: 'arrow', width: 10, coordinates: [100, 150, 300, 150] }],
        WHOLE_IMAGE,
    );

    expect(isMasked(200, 150)).toBe(false);
});

test('keeps a mark on the same spot of the photo in a cropped mask', async () => {
    const isMasked = await createMaskSampler([buildDot('brush', 10)], getCropRectangle(IMAGE, '1:1'));

    expect([isMasked(150, 150), isMasked(200, 150)]).toEqual([true, false]);
});
