import type { Point } from '@/domain/geometry/vectors';
import { MAX_PHOTO_SIDE_PX } from '@/domain/limits';
import type { Mark, MarkKind } from '@/domain/marks/mark';

import { convertToImageLength, convertToImagePoint, type CanvasGeometry } from './imageCoordinates';

// In screen points.
const ARROW_WIDTH = 5;
const MIN_ARROW_LENGTH = 16;
const MIN_POINT_SPACING = 4;

export type DrawingTool = { kind: MarkKind; /** In screen points, so zooming in gives a finer brush. */ size: number };

export const startStroke = ({ kind, size }: DrawingTool, viewportPoint: Point, geometry: CanvasGeometry): Mark => {
    'worklet';
    const { x, y } = convertToImagePoint(viewportPoint, geometry);
    const width = Math.ceil(convertToImageLength(kind === 'arrow' ? ARROW_WIDTH : size, geometry));
    return { kind, width: Math.min(width, MAX_PHOTO_SIDE_PX), coordinates: [x, y] };
};

/** Returns `stroke` itself when the pointer is too near its last point. An arrow keeps only its tail and its tip. */
export const extendStroke = (stroke: Mark, viewportPoint: Point, geometry: CanvasGeometry): Mark => {
    'worklet';
    const isArrow = stroke.kind === 'arrow';
    const coordinates = isArrow ? stroke.coordinates.slice(0, 2) : stroke.coordinates;
    const [lastX = 0, lastY = 0] = coordinates.slice(-2);
    const { x, y } = convertToImagePoint(viewportPoint, geometry);
    const minDistance = convertToImageLength(isArrow ? MIN_ARROW_LENGTH : MIN_POINT_SPACING, geometry);
    if (Math.hypot(x - lastX, y - lastY) < minDistance) return stroke;
    return { ...stroke, coordinates: [...coordinates, x, y] };
};

/** A tap leaves a dot with the brush or the eraser, but no arrow. */
export const isStrokeComplete = ({ kind, coordinates }: Mark): boolean => {
    'worklet';
    return kind !== 'arrow' || coordinates.length > 2;
};
