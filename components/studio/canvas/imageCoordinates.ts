import { convertToContentPoint, type ZoomBounds, type ZoomTransform } from '@/components/media/zoomTransform';
import type { Size } from '@/domain/fitSize';
import type { Point } from '@/domain/geometry/vectors';
import { MAX_COORDINATE, MIN_COORDINATE } from '@/domain/marks/mark';

export type CanvasGeometry = { imageSize: Size; bounds: ZoomBounds; transform: ZoomTransform };

const roundCoordinate = (value: number): number => {
    'worklet';
    return Math.min(MAX_COORDINATE, Math.max(MIN_COORDINATE, Math.round(value)));
};

/** Converts a length in screen points to image pixels at the current zoom. */
export const convertToImageLength = (length: number, { imageSize, bounds, transform }: CanvasGeometry): number => {
    'worklet';
    return (length * imageSize.width) / (bounds.content.width * transform.scale);
};

/** Converts a point of the canvas viewport to whole pixels of the uncropped image. */
export const convertToImagePoint = (viewportPoint: Point, { imageSize, bounds, transform }: CanvasGeometry): Point => {
    'worklet';
    const { x, y } = convertToContentPoint(viewportPoint, transform, bounds);
    const pixelsPerPoint = imageSize.width / bounds.content.width;
    return { x: roundCoordinate(x * pixelsPerPoint), y: roundCoordinate(y * pixelsPerPoint) };
};
