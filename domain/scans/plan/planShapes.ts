import type { Size } from '../../fitSize';
import { createBox, type Box } from '../../geometry/overlap';
import type { Bounds } from '../../geometry/polygons';
import { getAngleDeg, scalePoint, type Point, type Segment } from '../../geometry/vectors';

/** An upper estimate for digits and sentence-case text in a semibold system font. */
const CHARACTER_WIDTH_EM = 0.56;
const TEXT_PADDING_EM = 0.6;
const LINE_HEIGHT_EM = 1.2;
const BASELINE_OFFSET_EM = 0.35;
const MIN_EXTENT_M = 0.5;

export type PlanRole =
    | 'floor'
    | 'wall'
    | 'selectedWall'
    | 'door'
    | 'window'
    | 'opening'
    | 'dimension'
    | 'dimensionText'
    | 'selectedDimension'
    | 'roomName'
    | 'roomArea';

export type PlanPalette = Record<PlanRole, string>;

export type PolygonShape = { kind: 'polygon'; role: PlanRole; points: Point[] };
export type LineShape = { kind: 'line'; role: PlanRole; width: number } & Segment;
export type TextShape = {
    kind: 'text';
    role: PlanRole;
    text: string;
    center: Point;
    direction: Point;
    fontSize: number;
};

/** What the screen, the PDF and the DXF draw. Coordinates are plan meters times the drawing's scale. */
export type PlanShape = PolygonShape | LineShape | TextShape;

export const scaleSegment = ({ start, end }: Segment, scale: number): Segment => ({
    start: scalePoint(start, scale),
    end: scalePoint(end, scale),
});

/** The greatest scale, in drawing units per meter, at which `bounds` fits in `size` with `margin` on every side. */
export const getFitScale = (bounds: Bounds, size: Size, margin: number): number =>
    Math.min(
        Math.max(1, size.width - 2 * margin) / Math.max(MIN_EXTENT_M, bounds.maxX - bounds.minX),
        Math.max(1, size.height - 2 * margin) / Math.max(MIN_EXTENT_M, bounds.maxY - bounds.minY),
    );

export const getTextWidth = (text: string, fontSize: number): number =>
    (text.length * CHARACTER_WIDTH_EM + TEXT_PADDING_EM) * fontSize;

export const getTextBox = ({ text, center, direction, fontSize }: TextShape): Box =>
    createBox(center, direction, getTextWidth(text, fontSize), fontSize * LINE_HEIGHT_EM);

/** Centers SVG text that is anchored in its middle at the origin. */
export const getTextTransform = (shape: TextShape): string =>
    `translate(${shape.center.x} ${shape.center.y}) rotate(${getAngleDeg(shape.direction)}) translate(0 ${shape.fontSize * BASELINE_OFFSET_EM})`;

export const formatSvgPoints = (points: Point[]): string => points.map(({ x, y }) => `${x},${y}`).join(' ');

/** An SVG `viewBox` of `size` with `center` in its middle. */
export const formatViewBox = (center: Point, { width, height }: Size): string =>
    `${center.x - width / 2} ${center.y - height / 2} ${width} ${height}`;
