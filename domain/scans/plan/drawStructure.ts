import { clamp, partition } from 'es-toolkit';

import { subtractIntervals } from '../../geometry/intervals';
import {
    getDirection,
    getLeftNormal,
    movePoint,
    scalePoint,
    shiftSegment,
    type Point,
    type Segment,
} from '../../geometry/vectors';
import type { Floor, Opening } from '../roomData';
import { scaleSegment, type LineShape, type PlanRole, type PlanShape, type PolygonShape } from './planShapes';
import { getOpeningSpan, getWallSpan, WALL_THICKNESS_M, type PlanWall, type StoryPlan } from './storyPlan';

const MIN_WALL_WIDTH = 1.5;
const MAX_WALL_WIDTH = 10;

type StructureOptions = { scale: number; selectedWallId?: string | null };

export const getWallWidth = (scale: number): number => clamp(WALL_THICKNESS_M * scale, MIN_WALL_WIDTH, MAX_WALL_WIDTH);

/** The solid stretches between openings. The outer ones overshoot by half the width, which closes the corners. */
const drawWall = (wall: PlanWall, role: PlanRole, scale: number): LineShape[] => {
    const width = getWallWidth(scale);
    const overshootM = width / scale / 2;
    const gaps = wall.openings.map(({ offsetM, widthM }) => ({ from: offsetM, to: offsetM + widthM }));
    return subtractIntervals({ from: -overshootM, to: wall.lengthM + overshootM }, gaps).map(({ from, to }) => ({
        kind: 'line',
        role,
        width,
        ...scaleSegment(getWallSpan(wall, from, to), scale),
    }));
};

/** A window is a double line. A door is a line between two jambs, with no swing, which RoomPlan does not report. */
const drawOpening = (wall: PlanWall, opening: Opening, scale: number): LineShape[] => {
    const wallWidth = getWallWidth(scale);
    const span = scaleSegment(getOpeningSpan(wall, opening), scale);
    const normal = getLeftNormal(getDirection(wall));
    const getJamb = (point: Point): Segment => ({
        start: movePoint(point, normal, -wallWidth * 0.8),
        end: movePoint(point, normal, wallWidth * 0.8),
    });
    const segments = {
        window: [shiftSegment(span, normal, wallWidth * 0.3), shiftSegment(span, normal, -wallWidth * 0.3)],
        door: [span, getJamb(span.start), getJamb(span.end)],
        opening: [span],
    }[opening.type];
    const width = clamp(wallWidth / 4, 0.6, 1.6);
    return segments.map((segment) => ({ kind: 'line', role: opening.type, width, ...segment }));
};

/** Floors, openings and walls, in painting order. */
export const drawStructure = (plan: StoryPlan, { scale, selectedWallId }: StructureOptions): PlanShape[] => {
    const drawFloor = ({ outline }: Floor): PolygonShape => ({
        kind: 'polygon',
        role: 'floor',
        points: outline.map((point) => scalePoint(point, scale)),
    });
    const [selectedWalls, otherWalls] = partition(plan.walls, ({ id }) => id === selectedWallId);
    return [
        ...plan.floors.map(drawFloor),
        ...plan.walls.flatMap((wall) => wall.openings.flatMap((opening) => drawOpening(wall, opening, scale))),
        ...otherWalls.flatMap((wall) => drawWall(wall, 'wall', scale)),
        ...selectedWalls.flatMap((wall) => drawWall(wall, 'selectedWall', scale)),
    ];
};
