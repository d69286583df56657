import { minBy, sumBy } from 'es-toolkit';

import { getConvexHull, getInteriorPoint, getPolygonArea, getSignedArea } from '../../geometry/polygons';
import { getDistanceToSegment, getOffsetAlong } from '../../geometry/vectors';
import { MAX_FLOOR_CORNERS, MAX_SCAN_IDENTIFIER_LENGTH } from '../limits';
import type { Floor, Opening, OpeningType, Room, RoomObject, Wall } from '../roomData';
import type { CapturedFloor, CapturedObject, CapturedOpening, CapturedRoom, CapturedWall } from './captureSchema';
import { roundMeasure, type PlanFrame } from './planFrame';
import { getWorldBottom, getWorldCenter, getWorldDirection, getWorldOutline, getWorldSegment } from './worldGeometry';

const roundSize = (value: number): number => roundMeasure(Math.max(0, value));

export const convertWall = (wall: CapturedWall, frame: PlanFrame): Wall => {
    const [length, height] = wall.dimensions;
    const { start, end } = getWorldSegment(wall);
    const corners = wall.polygonCorners.length >= 3 ? wall.polygonCorners : [];
    return {
        id: wall.identifier,
        lengthM: roundSize(length),
        heightM: roundSize(height),
        start: frame.convertPoint(start),
        end: frame.convertPoint(end),
        story: wall.story,
        elevationM: frame.convertElevation(getWorldBottom(wall)),
        profile: corners.map(([x, y]) => ({ x: roundMeasure(x + length / 2), y: roundMeasure(y + height / 2) })),
        isApproximate: Boolean(wall.curve),
    };
};

/** An opening whose parent is missing goes to the nearest wall, measured in three dimensions. */
export const convertOpening = (
    opening: CapturedOpening,
    { type, walls, frame }: { type: OpeningType; walls: Wall[]; frame: PlanFrame },
): Opening => {
    const [width, height] = opening.dimensions;
    const center = frame.convertPoint(getWorldCenter(opening));
    const bottomM = frame.convertElevation(getWorldBottom(opening));
    const getGap = (wall: Wall): number =>
        getDistanceToSegment(center, wall) +
        Math.max(0, Math.abs(bottomM + height / 2 - wall.elevationM - wall.heightM / 2) - wall.heightM / 2);

    const wall = walls.find(({ id }) => id === opening.parentIdentifier) ?? minBy(walls, getGap);
    if (!wall) throw new RangeError('walls is empty');
    return {
        type,
        widthM: roundSize(width),
        heightM: roundSize(height),
        wallId: wall.id,
        offsetM: roundMeasure(getOffsetAlong(wall, center) - width / 2),
        sillM: roundMeasure(bottomM - wall.elevationM),
    };
};

/** The outline is clockwise. */
export const convertFloor = (floor: CapturedFloor, frame: PlanFrame): Floor => {
    const outline = getWorldOutline(floor).map(frame.convertPoint);
    return {
        story: floor.story,
        elevationM: frame.convertElevation(floor.transform[13]),
        outline: getSignedArea(outline) < 0 ? outline.reverse() : outline,
    };
};

/** For a capture without a floor: the convex hull of the walls of one story. */
export const inferFloor = (story: number, storyWalls: Wall[]): Floor => ({
    story,
    elevationM: Math.min(...storyWalls.map((wall) => wall.elevationM)),
    outline: getConvexHull(storyWalls.flatMap(({ start, end }) => [start, end])).slice(0, MAX_FLOOR_CORNERS),
});

export const getTotalArea = (floors: Floor[]): number =>
    roundMeasure(sumBy(floors, ({ outline }) => getPolygonArea(outline)));

export const convertRoom = ({ sections }: CapturedRoom, floors: Floor[], frame: PlanFrame): Room => {
    const [floor] = floors;
    return {
        story: floor?.story ?? 0,
        areaM2: getTotalArea(floors),
        center: floor?.outline.length ? getInteriorPoint(floor.outline) : { x: 0, y: 0 },
        sections: sections.map(({ label, center: [x, , z] }) => ({
            type: label,
            center: frame.convertPoint({ x, y: z }),
        })),
    };
};

export const convertObject = (object: CapturedObject, frame: PlanFrame): RoomObject => {
    const [width, height, depth] = object.dimensions;
    const direction = frame.convertDirection(getWorldDirection(object));
    return {
        category: (Object.keys(object.category)[0] ?? 'unknown').slice(0, MAX_SCAN_IDENTIFIER_LENGTH),
        center: frame.convertPoint(getWorldCenter(object)),
        angleRad: roundMeasure(Math.atan2(direction.y, direction.x)),
        widthM: roundSize(width),
        depthM: roundSize(depth),
        heightM: roundSize(height),
        story: object.story,
        elevationM: frame.convertElevation(getWorldBottom(object)),
    };
};
