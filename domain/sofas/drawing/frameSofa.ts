import type { Size } from '../../fitSize';
import type { Point } from '../../geometry/vectors';
import { getFitScale } from '../../scans/plan/planShapes';
import type { SofaLayout } from '../layOutSofa';

/** `scale` is in drawing units per centimeter, and `center` is the middle of the sofa in drawing units. */
type SofaFrame = { scale: number; center: Point };

type FrameOptions = { size: Size; margin: number; maxScale: number };

export const frameSofa = ({ widthCm, depthCm }: SofaLayout, { size, margin, maxScale }: FrameOptions): SofaFrame => {
    const scale = Math.min(maxScale, getFitScale({ minX: 0, minY: 0, maxX: widthCm, maxY: depthCm }, size, margin));
    return { scale, center: { x: (widthCm * scale) / 2, y: (depthCm * scale) / 2 } };
};
