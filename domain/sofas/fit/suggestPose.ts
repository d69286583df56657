import { getBoundsCenter } from '../../geometry/polygons';
import { getAngleDeg, getDirection, movePoint } from '../../geometry/vectors';
import type { PlanWall, StoryPlan } from '../../scans/plan/storyPlan';
import type { SofaLayout } from '../layOutSofa';
import { assessFit } from './assessFit';
import { CM_PER_METER, moveBackward, type Pose } from './pose';

const MAX_CANDIDATE_WALLS = 12;

/** The sofa with its back to either side of `wall`: in the middle, then at each end. */
const listWallPoses = (wall: PlanWall, { widthCm, depthCm }: SofaLayout): Pose[] => {
    const direction = getDirection(wall);
    const halfWidthM = widthCm / 2 / CM_PER_METER;
    return [wall.lengthM / 2, halfWidthM, wall.lengthM - halfWidthM].flatMap((offsetM) =>
        [0, 180].map((turnDeg) => {
            const poseOnWall = {
                ...movePoint(wall.start, direction, offsetM),
                angleDeg: getAngleDeg(direction) + turnDeg,
            };
            return moveBackward(poseOnWall, -depthCm / 2 / CM_PER_METER);
        }),
    );
};

/** Against the longest wall at which the sofa fits, or else in the middle of the plan. */
export const suggestPose = (plan: StoryPlan, layout: SofaLayout): Pose =>
    [...plan.walls]
        .sort((a, b) => b.lengthM - a.lengthM)
        .slice(0, MAX_CANDIDATE_WALLS)
        .flatMap((wall) => listWallPoses(wall, layout))
        .find((pose) => assessFit(plan, layout, pose).status === 'fits') ?? {
        ...getBoundsCenter(plan.bounds),
        angleDeg: 0,
    };
