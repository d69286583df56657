import { areBoundsWithin, getBounds, getEdges, type Bounds } from './polygons';
import {
    getCrossProduct,
    getDirection,
    getLeftNormal,
    movePoint,
    subtractPoints,
    type Point,
    type Segment,
} from './vectors';

/** A rectangle at any angle. `corners` are clockwise. */
export type Box = { corners: Point[]; bounds: Bounds };

export const createBox = (center: Point, direction: Point, length: number, thickness: number): Box => {
    const normal = getLeftNormal(direction);
    const getCorner = (along: number, across: number): Point =>
        movePoint(movePoint(center, direction, (along * length) / 2), normal, (across * thickness) / 2);
    const corners = [getCorner(-1, 1), getCorner(1, 1), getCorner(1, -1), getCorner(-1, -1)];
    return { corners, bounds: getBounds(corners) };
};

export const createSegmentBox = (segment: Segment, thickness: number): Box => {
    const span = subtractPoints(segment.end, segment.start);
    return createBox(movePoint(segment.start, span, 0.5), getDirection(segment), Math.hypot(span.x, span.y), thickness);
};

const hasSeparatingEdge = (box: Box, other: Box): boolean =>
    getEdges(box.corners).some(({ start, end }) =>
        other.corners.every((corner) => getCrossProduct(subtractPoints(end, start), subtractPoints(corner, start)) < 0),
    );

const areBoxesOverlapping = (a: Box, b: Box): boolean =>
    areBoundsWithin(a.bounds, b.bounds, 0) && !hasSeparatingEdge(a, b) && !hasSeparatingEdge(b, a);

export const isBoxClear = (box: Box, obstacles: Box[]): boolean =>
    !obstacles.some((obstacle) => areBoxesOverlapping(box, obstacle));
