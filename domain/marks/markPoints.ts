import { chunk } from 'es-toolkit';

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
