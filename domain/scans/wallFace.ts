import { sumBy } from 'es-toolkit';
import polygonClipping, { type Polygon, type Ring } from 'polygon-clipping';

import { getBoundsCorners, getPolygonArea } from '../geometry/polygons';
import type { Point } from '../geometry/vectors';
import type { Opening, Wall } from './roomData';

/** Snapping to this grid merges edges that differ only by RoomPlan's 32-bit rounding. */
const GRID_STEPS_PER_METER = 10_000;

/** A connected part of a wall in elevation: x from the wall's start, y up from its underside. */
export type WallRegion = { outline: Point[]; holes: Point[][] };

const snapToGrid = (value: number): number => Math.round(value * GRID_STEPS_PER_METER) / GRID_STEPS_PER_METER;

const toPolygon = (points: Point[]): Polygon => [points.map(({ x, y }) => [snapToGrid(x), snapToGrid(y)])];

const toPoints = (ring: Ring): Point[] => ring.slice(0, -1).map(([x, y]) => ({ x, y }));

export const getOpeningOutline = ({ offsetM, sillM, widthM, heightM }: Opening): Point[] =>
    getBoundsCorners({ minX: offsetM, minY: sillM, maxX: offsetM + widthM, maxY: sillM + heightM });

const getWallOutline = ({ profile, lengthM, heightM }: Wall): Point[] =>
    profile.length > 0 ? profile : getBoundsCorners({ minX: 0, minY: 0, maxX: lengthM, maxY: heightM });

/** What is left of `wall` below `maxHeightM` once its openings are cut out. Openings may overlap or overhang. */
export const getWallRegions = (wall: Wall, openings: Opening[], maxHeightM = wall.heightM): WallRegion[] => {
    const upperPart = getBoundsCorners({ minX: -1, minY: maxHeightM, maxX: wall.lengthM + 1, maxY: wall.heightM + 1 });
    const cutouts = [upperPart, ...openings.map(getOpeningOutline)].map(toPolygon);
    return polygonClipping
        .difference(toPolygon(getWallOutline(wall)), ...cutouts)
        .map(([outline = [], ...holes]) => ({ outline: toPoints(outline), holes: holes.map(toPoints) }));
};

/** The area of one side of `wall`, less its openings. */
export const getNetWallArea = (wall: Wall, openings: Opening[]): number =>
    sumBy(
        getWallRegions(wall, openings),
        ({ outline, holes }) => getPolygonArea(outline) - sumBy(holes, getPolygonArea),
    );
