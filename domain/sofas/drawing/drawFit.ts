import { drawAnnotations } from '../../scans/plan/drawAnnotations';
import { scaleSegment, type PlanShape } from '../../scans/plan/planShapes';
import type { StoryPlan } from '../../scans/plan/storyPlan';
import type { SofaFit } from '../fit/assessFit';
import { CM_PER_METER, type Pose } from '../fit/pose';
import type { SofaLayout } from '../layOutSofa';
import { drawLength, type LengthOptions } from './drawDimensions';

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
