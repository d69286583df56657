import { clamp, minBy } from 'es-toolkit';

import { getAngleDeg, getDirection, getDistanceToSegment, movePoint } from '../../geometry/vectors';
import type { StoryPlan } from '../../scans/plan/storyPlan';
import type { SofaLayout } from '../layOutSofa';
import { measureGaps, type Side } from './measureGaps';
import { placeBounds, type Pose } from './pose';

const SNAP_ANGLE_DEG = 7;
const AXES: Side[][] = [
    ['back', 'front'],
    ['left', 'right'],
];

/** Squares the sofa to the nearest wall when it is almost square to it. */
const snapAngle = ({ walls }: StoryPlan, pose: Pose): number => {
    const wall = minBy(walls, (candidate) => getDistanceToSegment(pose, candidate));
    const wallAngleDeg = wall ? getAngleDeg(getDirection(wall)) : 0;
    const squareAngleDeg = wallAngleDeg + Math.round((pose.angleDeg - wallAngleDeg) / 90) * 90;
    return Math.abs(squareAngleDeg - pose.angleDeg) <= SNAP_ANGLE_DEG ? squareAngleDeg : pose.angleDeg;
};

/**
 * Squares the sofa to the walls, then on each of its axes moves it against a wall that it is within `maxDistanceM` of, or
 * past by no more than that. The center stays within the plan's bounds, so that the sofa cannot leave the view.
 */
export const snapPose = (plan: StoryPlan, layout: SofaLayout, pose: Pose, maxDistanceM: number): Pose => {
    const { minX, minY, maxX, maxY } = plan.bounds;
    const outline = { minX: 0, minY: 0, maxX: layout.widthCm, maxY: layout.depthCm };
    let snappedPose = {
        x: clamp(pose.x, minX, maxX),
        y: clamp(pose.y, minY, maxY),
        angleDeg: ((snapAngle(plan, pose) % 360) + 360) % 360,
    };
    for (const sides of AXES) {
        const gaps = measureGaps([placeBounds(layout, outline, snappedPose)], plan.walls, -maxDistanceM).filter(
            ({ side, distanceM }) => sides.includes(side) && distanceM <= maxDistanceM,
        );
        const gap = minBy(gaps, ({ distanceM }) => Math.abs(distanceM));
        if (gap) snappedPose = { ...snappedPose, ...movePoint(snappedPose, gap.normal, gap.distanceM) };
    }
    return snappedPose;
};
