import { chunk } from 'es-toolkit';

import { getBounds } from '../geometry/polygons';
import type { Point } from '../geometry/vectors';
import type { CropRectangle } from './aspectRatio';
import type { Mark } from './mark';

export const getMarkPoints = ({ coordinates }: Mark): Point[] =>
    chunk(coordinates, 2).map(([x = 0, y = 0]) => ({ x, y }));

/** Compares bounding boxes, so a mark that passes just outside a corner also counts. */
export const isMarkOverlapping = (mark: Mark, { left, top, width, height }: CropRectangle): boolean => {
    const { minX, minY, maxX, maxY } = getBounds(getMarkPoints(mark));
    const radius = mark.width / 2;
    return maxX + radius > left && minX - radius < left + width && maxY + radius > top && minY - radius < top + height;
};
