import { subtractIntervals } from '../../geometry/intervals';
import { createSegmentBox, isBoxClear, type Box } from '../../geometry/overlap';
import { getBoundsCenter, isPointInPolygon } from '../../geometry/polygons';
import { getDirection, getLeftNormal, shiftSegment, type Segment } from '../../geometry/vectors';
import { getWallSpan, type PlanWall, type StoryPlan } from '../../scans/plan/storyPlan';
import type { SofaLayout } from '../layOutSofa';
import { CONTACT_TOLERANCE_M, measureGaps, type Gap } from './measureGaps';
import { placeBounds, type Pose } from './pose';

const MAX_DOOR_ZONE_DEPTH_M = 0.9;

export type SofaFit = {
    status: 'fits' | 'crossesWall' | 'outside' | 'blocksDoor';
    /** In plan meters, like `blockedDoorZones`. */
    crossedWalls: Segment[];
    blockedDoorZones: Box[];
    /** Empty unless the whole sofa is in the room. */
    clearances: Gap[];
};

/** The stretches of `wall` between its open passages, each shortened by the tolerance. */
const listSolidSpans = (wall: PlanWall): Segment[] => {
    const passages = wall.openings
        .filter(({ type }) => type === 'opening')
        .map(({ offsetM, widthM }) => ({ from: offsetM, to: offsetM + widthM }));
    return subtractIntervals({ from: 0, to: wall.lengthM }, passages)
        .filter(({ from, to }) => to - from > 2 * CONTACT_TOLERANCE_M)
        .map(({ from, to }) => getWallSpan(wall, from + CONTACT_TOLERANCE_M, to - CONTACT_TOLERANCE_M));
};

/** A sofa that touches a wall is on one side of it. One that crosses it is on both. */
const isSpanCrossed = (span: Segment, boxes: Box[]): boolean =>
    [-CONTACT_TOLERANCE_M, CONTACT_TOLERANCE_M].every((distanceM) => {
        const shiftedSpan = shiftSegment(span, getLeftNormal(getDirection(span)), distanceM);
        return !isBoxClear(createSegmentBox(shiftedSpan, CONTACT_TOLERANCE_M / 10), boxes);
    });

/** A scan does not say which way a door swings, so its zone covers both sides of the wall. */
const listDoorZones = (wall: PlanWall): Box[] =>
    wall.openings
        .filter(({ type }) => type === 'door')
        .map(({ offsetM, widthM }) => {
            const span = getWallSpan(wall, offsetM + CONTACT_TOLERANCE_M, offsetM + widthM - CONTACT_TOLERANCE_M);
            return createSegmentBox(span, 2 * Math.min(widthM, MAX_DOOR_ZONE_DEPTH_M));
        });

const isOnFloor = ({ floors }: StoryPlan, { bounds }: Box): boolean =>
    floors.length === 0 || floors.some(({ outline }) => isPointInPolygon(getBoundsCenter(bounds), outline));

export const assessFit = (plan: StoryPlan, layout: SofaLayout, pose: Pose): SofaFit => {
    const boxes = layout.pieces.map(({ bounds }) => placeBounds(layout, bounds, pose));
    const solidSpans = plan.walls.flatMap(listSolidSpans);
    const crossedWalls = solidSpans.filter((span) => isSpanCrossed(span, boxes));
    const blockedDoorZones = plan.walls.flatMap(listDoorZones).filter((zone) => !isBoxClear(zone, boxes));
    const conflicts = { crossedWalls, blockedDoorZones };

    if (crossedWalls.length > 0) return { ...conflicts, status: 'crossesWall', clearances: [] };
    if (!boxes.every((box) => isOnFloor(plan, box))) return { ...conflicts, status: 'outside', clearances: [] };
    return {
        ...conflicts,
        status: blockedDoorZones.length > 0 ? 'blocksDoor' : 'fits',
        clearances: measureGaps(boxes, solidSpans, -CONTACT_TOLERANCE_M),
    };
};
