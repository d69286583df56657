import { clamp, sortBy } from 'es-toolkit';

import type { Box } from '../../geometry/overlap';
import { getEdges } from '../../geometry/polygons';
import {
    getDirection,
    getDistance,
    getDotProduct,
    getLeftNormal,
    getOffsetAlong,
    movePoint,
    subtractPoints,
    type Point,
    type Segment,
} from '../../geometry/vectors';

/** Distances below this count as contact. A scan is not more exact. */
export const CONTACT_TOLERANCE_M = 0.005;

/** In the order of the edges of a box from `placeBounds`. */
const SIDES = ['back', 'right', 'front', 'left'] as const;
export type Side = (typeof SIDES)[number];

/** `line` runs along `normal`, from the sofa to the wall. `distanceM` is negative where the sofa is past the wall. */
export type Gap = { side: Side; distanceM: number; normal: Point; line: Segment };

/** The gaps from `edge` to the middle and both ends of the part of `wall` that is opposite it. */
const listEdgeGaps = (edge: Segment, side: Side, wall: Segment): Gap[] => {
    const direction = getDirection(edge);
    const normal = getLeftNormal(direction);
    const maxOffset = getDistance(edge.start, edge.end) - CONTACT_TOLERANCE_M;
    const clampToEdge = (offset: number): number => clamp(offset, CONTACT_TOLERANCE_M, maxOffset);
    const [startOffset, endOffset] = [getOffsetAlong(edge, wall.start), getOffsetAlong(edge, wall.end)];
    const [from, to] = [clampToEdge(startOffset), clampToEdge(endOffset)];
    if (from === to) return [];

    return [(from + to) / 2, from, to].map((offset) => {
        const fraction = (offset - startOffset) / (endOffset - startOffset);
        const end = movePoint(wall.start, subtractPoints(wall.end, wall.start), fraction);
        const start = movePoint(edge.start, direction, offset);
        return { side, normal, distanceM: getDotProduct(subtractPoints(end, start), normal), line: { start, end } };
    });
};

/** For each side of `boxes`, the least gap to `walls` that is at least `minDistanceM`. A side without one is left out. */
export const measureGaps = (boxes: Box[], walls: Segment[], minDistanceM: number): Gap[] =>
    SIDES.flatMap((side, sideIndex) => {
        const edges = boxes.flatMap(({ corners }) => getEdges(corners).slice(sideIndex, sideIndex + 1));
        // Of equal gaps the first wins, which puts its line in the middle of the longest edge.
        const gaps = sortBy(edges, [({ start, end }) => -getDistance(start, end)])
            .flatMap((edge) => walls.flatMap((wall) => listEdgeGaps(edge, side, wall)))
            .filter(({ distanceM }) => distanceM >= minDistanceM);
        return sortBy(gaps, [({ distanceM }) => Math.round(distanceM * 1000)]).slice(0, 1);
    });
