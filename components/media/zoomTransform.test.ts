import { applyPan, applyZoom, convertToContentPoint, IDENTITY_ZOOM } from './zoomTransform';

const BOUNDS = { viewport: { width: 400, height: 300 }, content: { width: 400, height: 300 }, maxScale: 6 };

test('keeps the content under the focus in position while zooming', () => {
    const focus = { x: 100, y: 220 };

    const transform = applyZoom(applyZoom(IDENTITY_ZOOM, { factor: 2, focus }, BOUNDS), { factor: 2, focus }, BOUNDS);

    expect(convertToContentPoint(focus, transform, BOUNDS)).toEqual(focus);
});

test('stops zooming at the maximum scale', () => {
    expect(applyZoom(IDENTITY_ZOOM, { factor: 50, focus: { x: 0, y: 0 } }, BOUNDS).scale).toBe(6);
});

test('stops panning at the edge of the content', () => {
    expect(applyPan({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, BOUNDS)).toEqual({ scale: 2, x: 200, y: -150 });
});
