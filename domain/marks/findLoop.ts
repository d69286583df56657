import { getBounds } from '../geometry/polygons';
import type { Mark } from './mark';
import { getMarkPoints } from './markPoints';

const MIN_LOOP_POINT_COUNT = 4;
/** The fraction of a stroke's points, at each end, in which it may meet itself. This allows for an overshoot. */
const END_FRACTION = 0.25;
/** The widest gap that still closes a loop, as a fraction of the stroke's bounding diagonal. */
const MAX_GAP_FRACTION = 0.12;

/** The coordinates of the part of a stroke that closes on itself, or null when the stroke is open. */
export const findLoop = (mark: Mark): number[] | null => {
    const points = getMarkPoints(mark);
    if (points.length < MIN_LOOP_POINT_COUNT) return null;

    const endPointCount = Math.ceil(points.length * END_FRACTION);
    const tailOffset = points.length - endPointCount;
    const tailPoints = points.slice(tailOffset);
    let nearest = { squaredGap: Infinity, firstIndex: 0, lastIndex: 0 };
    points.slice(0, endPointCount).forEach((head, firstIndex) =>
        tailPoints.forEach((tail, tailIndex) => {
            const squaredGap = (head.x - tail.x) ** 2 + (head.y - tail.y) ** 2;
            if (squaredGap < nearest.squaredGap)
                nearest = { squaredGap, firstIndex, lastIndex: tailOffset + tailIndex };
        }),
    );

    const { minX, minY, maxX, maxY } = getBounds(points);
    const maxGap = Math.max(mark.width, Math.hypot(maxX - minX, maxY - minY) * MAX_GAP_FRACTION);
    if (nearest.squaredGap > maxGap ** 2) return null;
    return mark.coordinates.slice(nearest.firstIndex * 2, (nearest.lastIndex + 1) * 2);
};
