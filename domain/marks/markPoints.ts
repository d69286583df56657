import { chunk } from 'es-toolkit';

import type { CropRectangle } from './aspectRatio';
import type { Mark } from './mark';

export type MarkPoint = { x: number; y: number };
export type MarkBounds = { left: number; top: number; right: number; bottom: number };

export const getMarkPoints = ({ coordinates }: Mark): MarkPoint[] =>
    chunk(coordinates, 2).map(([x = 0, y = 0]) => ({ x, y }));

/** The bounding box of the mark's points, without its width. */
export const getMarkBounds = (mark: Mark): MarkBounds =>
    getMarkPoints(mark).reduce(
        ({ left, top, right, bottom }, { x, y }) => ({
            left: Math.min(left, x),
            top: Math.min(top, y),
            right: Math.max(right, x),
            bottom: Math.max(bottom, y),
        }),
        { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
    );

/** Compares bounding boxes, so a mark that passes just outside a corner also counts. */
export const isMarkOverlapping = (mark: Mark, { left, top, width, height }: CropRectangle): boolean => {
    const bounds = getMarkBounds(mark);
    const radius = mark.width / 2;
    return (
        bounds.right + radius > left &&
        bounds.left - radius < left + width &&
        bounds.bottom + radius > top &&
        bounds.top - radius < top + height
    );
};
