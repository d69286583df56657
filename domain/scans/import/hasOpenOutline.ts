import { sumBy } from 'es-toolkit';

import { subtractIntervals, type Interval } from '../../geometry/intervals';
import { areBoundsWithin, getBounds, getEdges } from '../../geometry/polygons';
import {
    getCrossProduct,
    getDirection,
    getDistance,
    getDotProduct,
    subtractPoints,
    type Point,
    type Segment,
} from '../../geometry/vectors';
import type { Floor, Wall } from '../roomData';

const MAX_WALL_DISTANCE_M = 0.1;
const MAX_OPEN_LENGTH_M = 0.3;

/** The values of t for which `value + rate * t` is within `range`. Empty when `from` exceeds `to`. */
const solveRange = (value: number, rate: number, range: Interval): Interval => {
    if (rate === 0) {
        const isInside = value >= range.from && value <= range.to;
        return isInside ? { from: -Infinity, to: Infinity } : { from: Infinity, to: -Infinity };
    }
    const [a, b] = [(range.from - value) / rate, (range.to - value) / rate];
    return { from: Math.min(a, b), to: Math.max(a, b) };
};

/** The stretches of `edge` within reach of `wall`: along its side, and around each of its ends. */
const getCoveredIntervals = (edge: Segment, wall: Wall): Interval[] => {
    const edgeDirection = getDirection(edge);
    const wallDirection = getDirection(wall);
    const origin = subtractPoints(edge.start, wall.start);
    const along = solveRange(getDotProduct(wallDirection, origin), getDotProduct(wallDirection, edgeDirection), {
        from: 0,
        to: wall.lengthM,
    });
    const across = solveRange(getCrossProduct(wallDirection, origin), getCrossProduct(wallDirection, edgeDirection), {
        from: -MAX_WALL_DISTANCE_M,
        to: MAX_WALL_DISTANCE_M,
    });
    const getChord = (wallEnd: Point): Interval => {
        const offset = subtractPoints(wallEnd, edge.start);
        const middle = getDotProduct(edgeDirection, offset);
        const halfLength = Math.sqrt(
            Math.max(0, MAX_WALL_DISTANCE_M ** 2 - getCrossProduct(edgeDirection, offset) ** 2),
        );
        return { from: middle - halfLength, to: middle + halfLength };
    };
    const side = { from: Math.max(along.from, across.from), to: Math.min(along.to, across.to) };
    return [side, getChord(wall.start), getChord(wall.end)].filter(({ from, to }) => from < to);
};

/** True when more than 0.3 m of the floor outlines is over 0.1 m from every wall of the same story. */
export const hasOpenOutline = (floors: Floor[], walls: Wall[]): boolean => {
    const boundedWalls = walls.map((wall) => ({ wall, bounds: getBounds([wall.start, wall.end]) }));
    const getOpenLength = (edge: Segment, story: number): number => {
        const edgeBounds = getBounds([edge.start, edge.end]);
        const coveredIntervals = boundedWalls
            .filter(
                ({ wall, bounds }) => wall.story === story && areBoundsWithin(bounds, edgeBounds, MAX_WALL_DISTANCE_M),
            )
            .flatMap(({ wall }) => getCoveredIntervals(edge, wall));
        const openIntervals = subtractIntervals({ from: 0, to: getDistance(edge.start, edge.end) }, coveredIntervals);
        return sumBy(openIntervals, ({ from, to }) => to - from);
    };
    const openLengthM = sumBy(floors, ({ outline, story }) =>
        sumBy(getEdges(outline), (edge) => getOpenLength(edge, story)),
    );
    return openLengthM > MAX_OPEN_LENGTH_M;
};
