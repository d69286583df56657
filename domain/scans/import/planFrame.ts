import { maxBy, sumBy } from 'es-toolkit';

import { getBounds, getBoundsCenter } from '../../geometry/polygons';
import { getCrossProduct, getDotProduct, scalePoint, type Point } from '../../geometry/vectors';
import type { CapturedWall } from './captureSchema';
import { getWorldBottom, getWorldCenter, getWorldDirection, getWorldSegment } from './worldGeometry';

const SQUARE_TOLERANCE = Math.sin((1.5 * Math.PI) / 180);
/** Lengths that differ by less count as equal, so that rounding noise does not choose the orientation. */
const LENGTH_RESOLUTION_M = 0.01;

/** A rigid motion from RoomPlan's world to the plan. */
export type PlanFrame = {
    convertPoint: (worldPoint: Point) => Point;
    convertDirection: (worldDirection: Point) => Point;
    convertElevation: (worldY: number) => number;
};

/** Rounds to 0.01 mm, which shortens stored documents. Adding 0 turns -0 into 0. */
export const roundMeasure = (value: number): number => Math.round(value * 1e5) / 1e5 + 0;

const rotateOntoAxis = (point: Point, xAxis: Point): Point => ({
    x: getDotProduct(xAxis, point),
    y: getCrossProduct(xAxis, point),
});

const areSquare = (a: Point, b: Point): boolean =>
    Math.abs(getDotProduct(a, b) * getCrossProduct(a, b)) < SQUARE_TOLERANCE;

/** The longest wall among those to which the greatest length of wall is parallel or perpendicular. */
const findMainWall = (walls: CapturedWall[]): CapturedWall | undefined => {
    const candidates = walls
        .map((wall) => ({
            wall,
            direction: getWorldDirection(wall),
            weight: Math.round(wall.dimensions[0] / LENGTH_RESOLUTION_M),
        }))
        .sort((a, b) => b.weight - a.weight);
    return maxBy(candidates, ({ direction }) =>
        sumBy(candidates, (other) => (areSquare(direction, other.direction) ? other.weight : 0)),
    )?.wall;
};

/** The frame in which the main wall is horizontal and in the upper half, and the walls begin at (0, 0). */
export const createPlanFrame = (walls: CapturedWall[]): PlanFrame => {
    const endpoints = walls.map(getWorldSegment).flatMap(({ start, end }) => [start, end]);
    const getRotatedBounds = (axis: Point) => getBounds(endpoints.map((point) => rotateOntoAxis(point, axis)));

    const mainWall = findMainWall(walls);
    if (!mainWall) throw new RangeError('walls is empty');
    const mainDirection = getWorldDirection(mainWall);
    const isMainWallBelow =
        rotateOntoAxis(getWorldCenter(mainWall), mainDirection).y > getBoundsCenter(getRotatedBounds(mainDirection)).y;
    const xAxis = isMainWallBelow ? scalePoint(mainDirection, -1) : mainDirection;

    const { minX, minY } = getRotatedBounds(xAxis);
    const groundY = Math.min(...walls.map(getWorldBottom));
    return {
        convertPoint: (worldPoint) => {
            const { x, y } = rotateOntoAxis(worldPoint, xAxis);
            return { x: roundMeasure(x - minX), y: roundMeasure(y - minY) };
        },
        convertDirection: (worldDirection) => rotateOntoAxis(worldDirection, xAxis),
        convertElevation: (worldY) => roundMeasure(worldY - groundY),
    };
};
