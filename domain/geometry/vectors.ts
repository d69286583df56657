export type Point = { x: number; y: number };
export type Segment = { start: Point; end: Point };

export const subtractPoints = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });

export const getDotProduct = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;

export const getCrossProduct = (a: Point, b: Point): number => a.x * b.y - a.y * b.x;

export const getDistance = (a: Point, b: Point): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const movePoint = (point: Point, direction: Point, distance: number): Point => ({
    x: point.x + direction.x * distance,
    y: point.y + direction.y * distance,
});

export const scalePoint = ({ x, y }: Point, factor: number): Point => ({ x: x * factor, y: y * factor });

export const getMidpoint = ({ start, end }: Segment): Point => ({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 });

/** The unit vector from `start` to `end`; +x for a segment of zero length. */
export const getDirection = ({ start, end }: Segment): Point => {
    const length = getDistance(start, end);
    return length === 0 ? { x: 1, y: 0 } : { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
};

export const getAngleDeg = ({ x, y }: Point): number => (Math.atan2(y, x) * 180) / Math.PI;

/** `direction` turned a quarter turn counterclockwise, with y pointing down. */
export const getLeftNormal = (direction: Point): Point => ({ x: direction.y, y: -direction.x });

/** The signed distance from `segment.start` to the projection of `point` on the segment's line. */
export const getOffsetAlong = (segment: Segment, point: Point): number =>
    getDotProduct(subtractPoints(point, segment.start), getDirection(segment));

export const getDistanceToSegment = (point: Point, { start, end }: Segment): number => {
    const span = subtractPoints(end, start);
    const fraction = getDotProduct(subtractPoints(point, start), span) / (getDotProduct(span, span) || 1);
    return getDistance(point, movePoint(start, span, Math.min(1, Math.max(0, fraction))));
};

export const shiftSegment = ({ start, end }: Segment, direction: Point, distance: number): Segment => ({
    start: movePoint(start, direction, distance),
    end: movePoint(end, direction, distance),
});
