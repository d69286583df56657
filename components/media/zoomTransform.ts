import type { Size } from '@/domain/fitSize';
import type { Point } from '@/domain/geometry/vectors';

/** Content centered in a viewport is scaled about its center, then moved by `x` and `y`. */
export type ZoomTransform = { scale: number; x: number; y: number };

/** `content` is the size at scale 1. */
export type ZoomBounds = { viewport: Size; content: Size; maxScale: number };

export const IDENTITY_ZOOM: ZoomTransform = { scale: 1, x: 0, y: 0 };

const clampOffset = (offset: number, overflow: number): number => {
    'worklet';
    const limit = Math.max(0, overflow / 2);
    return Math.min(limit, Math.max(-limit, offset));
};

/** Moves the content by `change`, as far as its edges allow. */
export const applyPan = ({ scale, x, y }: ZoomTransform, change: Point, bounds: ZoomBounds): ZoomTransform => {
    'worklet';
    return {
        scale,
        x: clampOffset(x + change.x, bounds.content.width * scale - bounds.viewport.width),
        y: clampOffset(y + change.y, bounds.content.height * scale - bounds.viewport.height),
    };
};

/** Multiplies the scale by `factor`, keeping the content under the viewport point `focus` where it is. */
export const applyZoom = (
    transform: ZoomTransform,
    { factor, focus }: { factor: number; focus: Point },
    bounds: ZoomBounds,
): ZoomTransform => {
    'worklet';
    const scale = Math.min(bounds.maxScale, Math.max(1, transform.scale * factor));
    const growth = scale / transform.scale - 1;
    const change = {
        x: (transform.x + bounds.viewport.width / 2 - focus.x) * growth,
        y: (transform.y + bounds.viewport.height / 2 - focus.y) * growth,
    };
    return applyPan({ scale, x: transform.x, y: transform.y }, change, bounds);
};

/** Converts a viewport point to the unscaled content's coordinates, measured from its top left corner. */
export const convertToContentPoint = (point: Point, { scale, x, y }: ZoomTransform, bounds: ZoomBounds): Point => {
    'worklet';
    return {
        x: (point.x - bounds.viewport.width / 2 - x) / scale + bounds.content.width / 2,
        y: (point.y - bounds.viewport.height / 2 - y) / scale + bounds.content.height / 2,
    };
};
