import { minBy } from 'es-toolkit';

import { createBox } from '../../geometry/overlap';
import { getBounds, isPointInPolygon, type Bounds } from '../../geometry/polygons';
import {
    getDirection,
    getDistanceToSegment,
    getLeftNormal,
    getMidpoint,
    movePoint,
    scalePoint,
    type Point,
    type Segment,
} from '../../geometry/vectors';
import { getStories, nameRooms, numberWalls, type NamedRoom, type NumberedWall } from '../measureScan';
import type { Floor, Opening, RoomData, RoomObject, Wall } from '../roomData';

/** RoomPlan reports walls as planes. Drawings center this thickness on them. */
export const WALL_THICKNESS_M = 0.12;
const SIDE_PROBE_DISTANCE_M = 0.25;

/** `outwardNormal` points away from the floor. It is null for a wall with floor on both sides, or on neither. */
export type PlanWall = NumberedWall & { outwardNormal: Point | null };

/** One story, in plan meters. */
export type StoryPlan = {
    story: number;
    walls: PlanWall[];
    floors: Floor[];
    rooms: NamedRoom[];
    objects: RoomObject[];
    bounds: Bounds;
};

const getOutwardNormal = (wall: Wall, floors: Floor[]): Point | null => {
    const leftNormal = getLeftNormal(getDirection(wall));
    const [outwardNormal, otherNormal] = [leftNormal, scalePoint(leftNormal, -1)].filter((normal) => {
        const probe = movePoint(getMidpoint(wall), normal, SIDE_PROBE_DISTANCE_M);
        return !floors.some(({ outline }) => isPointInPolygon(probe, outline));
    });
    return outwardNormal && !otherNormal ? outwardNormal : null;
};

/** `story` defaults to the lowest one. */
export const getStoryPlan = (roomData: RoomData, story = getStories(roomData)[0] ?? 0): StoryPlan => {
    const isOnStory = (element: { story: number }): boolean => element.story === story;
    const floors = roomData.floors.filter(isOnStory);
    const walls = numberWalls(roomData)
        .filter(isOnStory)
        .map((wall) => ({ ...wall, outwardNormal: getOutwardNormal(wall, floors) }));
    return {
        story,
        walls,
        floors,
        rooms: nameRooms(roomData).filter(isOnStory),
        objects: roomData.objects.filter(isOnStory),
        bounds: getBounds([
            ...walls.flatMap(({ start, end }) => [start, end]),
            ...floors.flatMap(({ outline }) => outline),
        ]),
    };
};

/** The part of the wall's line between two distances from its start. */
export const getWallSpan = (wall: Wall, fromM: number, toM: number): Segment => ({
    start: movePoint(wall.start, getDirection(wall), fromM),
    end: movePoint(wall.start, getDirection(wall), toM),
});

export const getOpeningSpan = (wall: Wall, { offsetM, widthM }: Opening): Segment =>
    getWallSpan(wall, offsetM, offsetM + widthM);

export const getObjectOutline = ({ center, angleRad, widthM, depthM }: RoomObject): Point[] =>
    createBox(center, { x: Math.cos(angleRad), y: Math.sin(angleRad) }, widthM, depthM).corners;

export const findWallNear = ({ walls }: StoryPlan, point: Point, maxDistanceM: number): PlanWall | null => {
    const nearestWall = minBy(walls, (wall) => getDistanceToSegment(point, wall));
    return nearestWall && getDistanceToSegment(point, nearestWall) <= maxDistanceM ? nearestWall : null;
};
