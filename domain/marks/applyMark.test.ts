import { applyMark } from './applyMark';

const ARROW = { kind: 'arrow', width: 4, coordinates: [100, 100, 300, 100] };
const BRUSH = { kind: 'brush', width: 20, coordinates: [500, 500] };

const buildEraser = (coordinates) => ({ kind: 'eraser', width: 20, coordinates });

test('removes an arrow that a fast eraser stroke crosses between two of its points', () => {
    expect(applyMark([ARROW], buildEraser([200, 0, 200, 200]))).toEqual([]);
});

test('removes an arrow that the eraser taps', () => {
    expect(applyMark([ARROW], buildEraser([200, 110]))).toEqual([]);
});

test('keeps an arrow that the eraser misses', () => {
    expect(applyMark([ARROW], buildEraser([100, 120, 300, 120]))).toEqual([ARROW]);
});

test('appends the eraser mark when there is tint to erase', () => {
    const eraser = buildEraser([500, 500]);

    expect(applyMark([BRUSH], eraser)).toEqual([BRUSH, eraser]);
});
