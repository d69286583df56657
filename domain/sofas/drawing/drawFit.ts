import { getDirection, getLeftNormal, getMidpoint, movePoint } from '../../geometry/vectors';
import { getReadingDirection } from '../../scans/plan/dimensions';
import { drawAnnotations } from '../../scans/plan/drawAnnotations';
import { scaleSegment, type PlanShape } from '../../scans/plan/planShapes';
import { getOpeningSpan, type StoryPlan } from '../../scans/plan/storyPlan';
import type { SofaFit } from '../fit/assessFit';
import { CM_PER_METER, type Pose } from '../fit/pose';
import type { SofaLayout } from '../layOutSofa';
import { drawLength, type LengthOptions } from './drawDimensions';

const DOOR_NAME_OFFSET_EM = 1.4;

/** Each door's name on the room's side of its wall, to match the list of doors. */
export const drawDoorNames = ({ walls }: StoryPlan, { scale, fontSize }: LengthOptions): PlanShape[] =>
    walls.flatMap((wall) => {
        const direction = getReadingDirection(getDirection(wall));
        const normal = wall.outwardNormal ?? getLeftNormal(direction);
        return wall.openings
            .filter(({ type }) => type === 'door')
            .map((door): PlanShape => {
                const doorCenter = getMidpoint(scaleSegment(getOpeningSpan(wall, door), scale));
                const center = movePoint(doorCenter, normal, -DOOR_NAME_OFFSET_EM * fontSize);
                return { kind: 'text', role: 'roomArea', text: door.name, center, direction, fontSize };
            });
    });

/** The lengths of the outer walls only, which leaves the floor free for the sofa and its clearances. */
export const drawOuterDimensions = (plan: StoryPlan, options: LengthOptions): PlanShape[] =>
    drawAnnotations({ ...plan, rooms: [], walls: plan.walls.filter(({ outwardNormal }) => outwardNormal) }, options);

/** The clearances as dimension lines. `options.scale` is the plan's, in drawing units per meter. */
export const drawClearances = ({ clearances }: SofaFit, options: LengthOptions): PlanShape[] =>
    clearances.flatMap(({ line }) =>
        drawLength(scaleSegment(line, options.scale), { ...options, scale: options.scale / CM_PER_METER }),
    );

/** The SVG transform that puts the drawing of `layout` on a plan with `scale` drawing units per meter. */
export const getPoseTransform = ({ widthCm, depthCm }: SofaLayout, { x, y, angleDeg }: Pose, scale: number): string =>
    `translate(${x * scale} ${y * scale}) rotate(${angleDeg}) scale(${scale / CM_PER_METER}) translate(${-widthCm / 2} ${-depthCm / 2})`;
