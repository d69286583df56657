import type { UnitSystem } from '../../records/user';
import { getBounds, getBoundsCorners } from '../../geometry/polygons';
import { getDirection, getDistance, getMidpoint, type Segment } from '../../geometry/vectors';
import { drawDimension, getReadingDirection } from '../../scans/plan/dimensions';
import { getTextWidth, type PlanShape } from '../../scans/plan/planShapes';
import { formatDimensions } from '../../units';
import type { SofaLayout } from '../layOutSofa';

const OFFSET_EM = 2.4;

/** The margin that the dimension lines need around a sofa. */
export const SOFA_MARGIN_EM = OFFSET_EM + 1.2;

/** `scale` is in drawing units per centimeter. */
export type LengthOptions = { scale: number; fontSize: number; unitSystem: UnitSystem };

/** A dimension line along `line`, which is in drawing units. Empty when the line is shorter than its label. */
export const drawLength = (line: Segment, { scale, fontSize, unitSystem }: LengthOptions): PlanShape[] => {
    const length = getDistance(line.start, line.end);
    const text = formatDimensions([Math.round(length / scale)], unitSystem);
    if (length < getTextWidth(text, fontSize)) return [];
    const direction = getReadingDirection(getDirection(line));
    return drawDimension({
        line,
        label: { kind: 'text', role: 'dimensionText', text, center: getMidpoint(line), direction, fontSize },
    });
};

/** The width above the sofa, and beside it the depth of each half, of which the greater is the total depth. */
export const drawSofaDimensions = ({ pieces, widthCm, depthCm }: SofaLayout, options: LengthOptions): PlanShape[] => {
    const { scale, fontSize } = options;
    const offset = OFFSET_EM * fontSize;
    const getDepthCm = (halfPieces: SofaLayout['pieces']): number =>
        getBounds(halfPieces.flatMap(({ bounds }) => getBoundsCorners(bounds))).maxY;
    const leftDepthCm = getDepthCm(pieces.filter(({ bounds }) => bounds.minX + bounds.maxX < widthCm));
    const rightDepthCm = getDepthCm(pieces.filter(({ bounds }) => bounds.minX + bounds.maxX >= widthCm));
    const createDepthLine = (x: number, lengthCm: number): Segment => ({
        start: { x, y: 0 },
        end: { x, y: lengthCm * scale },
    });

    const hasLeftLine = leftDepthCm > 0 && !(leftDepthCm === depthCm && rightDepthCm === depthCm);
    return [
        { start: { x: 0, y: -offset }, end: { x: widthCm * scale, y: -offset } },
        createDepthLine(widthCm * scale + offset, rightDepthCm),
        ...(hasLeftLine ? [createDepthLine(-offset, leftDepthCm)] : []),
    ].flatMap((line) => drawLength(line, options));
};
