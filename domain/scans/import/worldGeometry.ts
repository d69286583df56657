import { getBoundsCorners } from '../../geometry/polygons';
import { getDirection, movePoint, type Point, type Segment } from '../../geometry/vectors';
import type { CapturedBox, CapturedFloor } from './captureSchema';

// RoomPlan's world has +y up. Its (x, z) plane is the plan's (x, y).

export const getWorldCenter = ({ transform }: CapturedBox): Point => ({ x: transform[12], y: transform[14] });

export const getWorldDirection = ({ transform }: CapturedBox): Point =>
    getDirection({ start: { x: 0, y: 0 }, end: { x: transform[0], y: transform[2] } });

export const getWorldBottom = ({ transform, dimensions }: CapturedBox): number => transform[13] - dimensions[1] / 2;

export const getWorldSegment = (surface: CapturedBox): Segment => {
    const center = getWorldCenter(surface);
    const direction = getWorldDirection(surface);
    const halfLength = surface.dimensions[0] / 2;
    return { start: movePoint(center, direction, -halfLength), end: movePoint(center, direction, halfLength) };
};

/** A floor without `polygonCorners` is the rectangle of its `dimensions`. */
export const getWorldOutline = ({ transform, dimensions: [width, depth], polygonCorners }: CapturedFloor): Point[] => {
    const localCorners =
        polygonCorners.length >= 3
            ? polygonCorners.map(([x, y]) => ({ x, y }))
            : getBoundsCorners({ minX: -width / 2, minY: -depth / 2, maxX: width / 2, maxY: depth / 2 });
    return localCorners.map(({ x, y }) => ({
        x: transform[0] * x + transform[4] * y + transform[12],
        y: transform[2] * x + transform[6] * y + transform[14],
    }));
};
