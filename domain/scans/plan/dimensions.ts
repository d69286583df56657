import type { UnitSystem } from '../../records/user';
import {
    getDirection,
    getLeftNormal,
    getMidpoint,
    movePoint,
    scalePoint,
    shiftSegment,
    type Point,
    type Segment,
} from '../../geometry/vectors';
import { formatWallLength } from '../measureScan';
import { getWallWidth } from './drawStructure';
import { getTextWidth, scaleSegment, type LineShape, type TextShape } from './planShapes';
import type { PlanWall } from './storyPlan';

const OUTER_OFFSETS_EM = [1.7, 3];
const INNER_OFFSET_EM = 1.2;
const LABEL_OFFSET_EM = 0.95;
const TICK_SIZE_EM = 0.25;
const LINE_WIDTH_EM = 0.075;
/** The least line that shows on each side of a label. */
const MIN_LINE_EM = 0.4;
/** Below this length, a label beside the wall would not clearly belong to it. */
const MIN_WALL_LENGTH_EM = 1.6;
const LABEL_FRACTIONS = [0.5, 0.3, 0.7];

/** The margin that dimension lines need around a plan. */
export const DIMENSION_MARGIN_EM = 4;

export type DimensionOptions = {
    scale: number;
    fontSize: number;
    unitSystem: UnitSystem;
    selectedWallId?: string | null;
    /** Prefixes each length with "W" and the wall's number, to match a table. */
    hasWallNumbers?: boolean;
};

/** `line` is null for a label that stands beside its wall without a dimension line. */
export type Dimension = { label: TextShape; line: Segment | null };

/** Text reads from left to right, or upward. */
export const getReadingDirection = (direction: Point): Point => {
    const isVertical = Math.abs(direction.x) < 0.1;
    return (isVertical ? direction.y < 0 : direction.x > 0) ? direction : scalePoint(direction, -1);
};

/** The ways to dimension `wall`, best first: a line outside the building, a line inside, then the label alone. */
export const listDimensions = (wall: PlanWall, options: DimensionOptions): Dimension[] => {
    const { scale, fontSize, unitSystem, selectedWallId, hasWallNumbers } = options;
    const isSelected = wall.id === selectedWallId;
    const segment = scaleSegment(wall, scale);
    const direction = getReadingDirection(getDirection(wall));
    const normal = wall.outwardNormal ?? getLeftNormal(direction);
    const length = wall.lengthM * scale;

    const lengthText = formatWallLength(wall, unitSystem);
    const text = hasWallNumbers ? `W${wall.number} · ${lengthText}` : lengthText;
    const role = isSelected ? 'selectedDimension' : 'dimensionText';
    const createLabel = (labelText: string, center: Point): TextShape => ({
        kind: 'text',
        role,
        text: labelText,
        center,
        direction,
        fontSize,
    });
    const shiftWall = (offsetEm: number): Segment =>
        shiftSegment(segment, normal, offsetEm * fontSize + (Math.sign(offsetEm) * getWallWidth(scale)) / 2);
    const listLabels = (labelText: string): Dimension[] =>
        LABEL_FRACTIONS.flatMap((fraction) =>
            [LABEL_OFFSET_EM, -LABEL_OFFSET_EM].map((offsetEm) => ({
                label: createLabel(
                    labelText,
                    movePoint(shiftWall(offsetEm).start, getDirection(wall), length * fraction),
                ),
                line: null,
            })),
        );

    const lineOffsetsEm = [...(wall.outwardNormal ? OUTER_OFFSETS_EM : [INNER_OFFSET_EM]), -INNER_OFFSET_EM];
    const lines = lineOffsetsEm.map(shiftWall).map((line) => ({ label: createLabel(text, getMidpoint(line)), line }));
    const canFitLine = length >= getTextWidth(text, fontSize) + 2 * MIN_LINE_EM * fontSize;
    const canFitLabel =
        isSelected || length >= Math.max(MIN_WALL_LENGTH_EM * fontSize, getTextWidth(text, fontSize) / 2);
    return [
        ...(canFitLine ? lines : []),
        ...(canFitLabel ? listLabels(text) : []),
        ...(hasWallNumbers ? listLabels(`W${wall.number}`) : []),
    ];
};

/** The line, broken around its label, with an architect's tick at each end. */
export const drawDimension = ({ label, line }: Dimension): (LineShape | TextShape)[] => {
    if (line === null) return [label];

    const direction = getDirection(line);
    const tickDirection = movePoint(label.direction, getLeftNormal(label.direction), 1);
    const getTick = (point: Point): Segment => ({
        start: movePoint(point, tickDirection, -TICK_SIZE_EM * label.fontSize),
        end: movePoint(point, tickDirection, TICK_SIZE_EM * label.fontSize),
    });
    const halfGap = getTextWidth(label.text, label.fontSize) / 2;
    const segments = [
        { start: line.start, end: movePoint(label.center, direction, -halfGap) },
        { start: movePoint(label.center, direction, halfGap), end: line.end },
        getTick(line.start),
        getTick(line.end),
    ];
    const role = label.role === 'selectedDimension' ? label.role : 'dimension';
    const width = LINE_WIDTH_EM * label.fontSize;
    return [...segments.map((segment): LineShape => ({ kind: 'line', role, width, ...segment })), label];
};
