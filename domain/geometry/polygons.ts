import { chunk, maxBy, sumBy } from 'es-toolkit';

import { getCrossProduct, getMidpoint, subtractPoints, type Point, type Segment } from './vectors';

export type Bounds = { minX: number; minY: number; maxX: number; maxY: number };

export const getBounds = (points: Point[]): Bounds => {
    const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
    for (const { x, y } of points) {
        bounds.minX = Math.min(bounds.minX, x);
        bounds.minY = Math.min(bounds.minY, y);
        bounds.maxX = Math.max(bounds.maxX, x);
        bounds.maxY = Math.max(bounds.maxY, y);
    }
    return bounds;
};

export const getBoundsCenter = ({ minX, minY, maxX, maxY }: Bounds): Point => ({
    x: (minX + maxX) / 2,
    y: (minY + maxY) / 2,
});

export const areBoundsWithin = (a: Bounds, b: Bounds, distance: number): boolean =>
    a.minX <= b.maxX + distance &&
    b.minX <= a.maxX + distance &&
    a.minY <= b.maxY + distance &&
    b.minY <= a.maxY + distance;

export const getBoundsCorners = ({ minX, minY, maxX, maxY }: Bounds): Point[] => [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
];

export const getEdges = (polygon: Point[]): Segment[] =>
    polygon.map((start, index) => ({ start, end: polygon[(index + 1) % polygon.length] ?? start }));

/** Positive for a clockwise polygon, with y pointing down. */
export const getSignedArea = (polygon: Point[]): number =>
    sumBy(getEdges(polygon), ({ start, end }) => getCrossProduct(start, end)) / 2;

export const getPolygonArea = (polygon: Point[]): number => Math.abs(getSignedArea(polygon));

/** The x values at which the horizontal line at `y` crosses the outline, in ascending order. */
const getCrossings = (polygon: Point[], y: number): number[] =>
    getEdges(polygon)
        .filter(({ start, end }) => start.y > y !== end.y > y)
        .map(({ start, end }) => start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x))
        .sort((a, b) => a - b);

export const isPointInPolygon = (point: Point, polygon: Point[]): boolean =>
    getCrossings(polygon, point.y).filter((x) => x < point.x).length % 2 === 1;

/** The middle of the widest span at half height. Unlike the centroid, it is inside a concave polygon too. */
export const getInteriorPoint = (polygon: Point[]): Point => {
    const center = getBoundsCenter(getBounds(polygon));
    const spans = chunk(getCrossings(polygon, center.y), 2).map(([from = 0, to = 0]) => ({
        start: { x: from, y: center.y },
        end: { x: to, y: center.y },
    }));
    const widestSpan = maxBy(spans, ({ start, end }) => end.x - start.x);
    return widestSpan ? getMidpoint(widestSpan) : center;
};

const getHullChain = (sortedPoints: Point[]): Point[] => {
    const chain: Point[] = [];
    const isConvexTurn = (point: Point): boolean => {
        const [a, b] = chain.slice(-2);
        return !a || !b || getCrossProduct(subtractPoints(b, a), subtractPoints(point, a)) > 0;
    };
    for (const point of sortedPoints) {
        while (!isConvexTurn(point)) chain.pop();
        chain.push(point);
    }
    return chain.slice(0, -1);
};

export const getConvexHull = (points: Point[]): Point[] => {
    const sortedPoints = [...points].sort((a, b) => a.x - b.x || a.y - b.y);
    return [...getHullChain(sortedPoints), ...getHullChain([...sortedPoints].reverse())];
};
