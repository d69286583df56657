import { scaleSegment, type PlanShape } from '../../scans/plan/planShapes';
import type { SofaFit } from '../fit/assessFit';
import { CM_PER_METER, type Pose } from '../fit/pose';
import type { SofaLayout } from '../layOutSofa';
import { drawLength, type LengthOptions } from './drawDimensions';

/** The clearances as dimension lines. `options.scale` is the plan's, in drawing units per meter. */
export const drawClearances = ({ clearances }: SofaFit, options: LengthOptions): PlanShape[] =>
    clearances.flatMap(({ line }) =>
        drawLength(scaleSegment(line, options.scale), { ...options, scale: options.scale / CM_PER_METER }),
    );

/** The SVG transform that puts the drawing of `layout` on a plan with `scale` drawing units per meter. */
export const getPoseTransform = ({ widthCm, depthCm }: SofaLayout, { x, y, angleDeg }: Pose, scale: number): string =>
    `translate(${x * scale} ${y * scale}) rotate(${angleDeg}) scale(${scale / CM_PER_METER}) translate(${-widthCm / 2} ${-depthCm / 2})`;
