import { MAX_MARK_COUNT, MAX_MARK_POINT_COUNT } from './limits';
import { marksSchema } from './mark';

const buildStroke = (pointCount) => ({ kind: 'brush', width: 10, coordinates: Array(pointCount * 2).fill(5) });

test('accepts marks at both limits', () => {
    const dots = Array(MAX_MARK_COUNT - 1).fill(buildStroke(1));

    expect(marksSchema.safeParse([...dots, buildStroke(MAX_MARK_POINT_COUNT - dots.length)]).success).toBe(true);
});

test.each([
    ['one mark too many', Array(MAX_MARK_COUNT + 1).fill(buildStroke(1))],
    ['one point too many', [buildStroke(MAX_MARK_POINT_COUNT), buildStroke(1)]],
    ['an x without a y', [{ kind: 'brush', width: 10, coordinates: [1, 2, 3] }]],
    ['an arrow without a tip', [{ kind: 'arrow', width: 10, coordinates: [1, 2] }]],
    ['text as a coordinate', [{ kind: 'brush', width: 10, coordinates: [1, '"/><image'] }]],
])('rejects %s', (_description, marks) => {
    expect(marksSchema.safeParse(marks).success).toBe(false);
});
