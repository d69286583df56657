import { applyPan, applyZoom, IDENTITY_ZOOM } from '@/components/media/zoomTransform';
import { fitSize } from '@/domain/fitSize';
import { getCropRectangle } from '@/domain/marks/aspectRatio';
import { createMaskSampler } from '@/tests/support/fixtures/marks';

import { extendStroke, isStrokeComplete, startStroke } from './stroke';

const IMAGE = { width: 2000, height: 1000 };
const BRUSH = { kind: 'brush', size: 20 };
const ARROW = { kind: 'arrow', size: 20 };

const buildGeometry = (viewport) => ({
    imageSize: IMAGE,
    bounds: { viewport, content: fitSize(IMAGE, viewport), maxScale: 8 },
    transform: IDENTITY_ZOOM,
});

/** The image is drawn at half its size, 100 points below the viewport's top. */
const FITTED = buildGeometry({ width: 1000, height: 700 });
/** Zoomed 4 times around the image pixel (500, 400), which is then dragged to the viewport point (350, 260). */
const ZOOMED = {
    ...FITTED,
    transform: applyPan(
        applyZoom(IDENTITY_ZOOM, { factor: 4, focus: { x: 250, y: 300 } }, FITTED.bounds),
        { x: 100, y: -40 },
        FITTED.bounds,
    ),
};

const drawStroke = (tool, geometry, [first, ...others]) =>
    others.reduce(
        (stroke, [x, y]) => extendStroke(stroke, { x, y }, geometry),
        startStroke(tool, { x: first[0], y: first[1] }, geometry),
    );

test('records a stroke in image pixels', () => {
    const stroke = drawStroke(BRUSH, FITTED, [
        [250, 300],
        [300, 350],
    ]);

    expect(stroke).toEqual({ kind: 'brush', width: 40, coordinates: [500, 400, 600, 500] });
});

test('records a stroke drawn while zoomed and panned at the image pixels under the pointer', () => {
    const stroke = drawStroke(BRUSH, ZOOMED, [
        [350, 260],
        [550, 260],
    ]);

    expect(stroke).toEqual({ kind: 'brush', width: 10, coordinates: [500, 400, 600, 400] });
});

test('masks exactly the pixels under a stroke drawn while zoomed, in a cropped image', async () => {
    const stroke = drawStroke(BRUSH, ZOOMED, [
        [350, 260],
        [550, 260],
    ]);
    const crop = getCropRectangle(IMAGE, '4:3');

    const isMasked = await createMaskSampler([stroke], crop);

    expect([394, 395, 404, 405].map((y) => isMasked(550 - crop.left, y))).toEqual([false, true, true, false]);
    expect([493, 496, 603, 606].map((x) => isMasked(x - crop.left, 400))).toEqual([false, true, true, false]);
});

test('records the same image pixel after the device rotates', () => {
    const portrait = buildGeometry({ width: 500, height: 900 });

    expect(drawStroke(BRUSH, portrait, [[125, 425]]).coordinates).toEqual([500, 400]);
});

test('adds no point while the pointer barely moves', () => {
    expect(
        drawStroke(BRUSH, FITTED, [
            [250, 300],
            [251, 301],
        ]).coordinates,
    ).toHaveLength(2);
});

test('keeps only the tail and the tip of an arrow', () => {
    expect(
        drawStroke(ARROW, FITTED, [
            [250, 300],
            [400, 100],
            [300, 350],
        ]).coordinates,
    ).toEqual([500, 400, 600, 500]);
});

test('makes no arrow from a tap', () => {
    expect(
        isStrokeComplete(
            drawStroke(ARROW, FITTED, [
                [250, 300],
                [253, 300],
            ]),
        ),
    ).toBe(false);
});
