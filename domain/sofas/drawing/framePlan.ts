import { clamp } from 'es-toolkit';

import type { Size } from '../../fitSize';
import type { Bounds } from '../../geometry/polygons';
import type { Point } from '../../geometry/vectors';
import { getFitScale } from '../../scans/plan/planShapes';

/** Points per meter below which a sofa is too small to place. */
const MIN_SCALE = 36;

/** Shows the whole plan, or of a large one the part around `focus`. `center` is in plan meters. */
export const framePlan = (
    bounds: Bounds,
    focus: Point,
    size: Size,
    margin: number,
): { scale: number; center: Point } => {
    const scale = Math.max(MIN_SCALE, getFitScale(bounds, size, margin));
    const getCenter = (value: number, min: number, max: number, extent: number): number => {
        const inset = Math.min((max - min) / 2, (extent / 2 - margin) / scale);
        return clamp(value, min + inset, max - inset);
    };
    return {
        scale,
        center: {
            x: getCenter(focus.x, bounds.minX, bounds.maxX, size.width),
            y: getCenter(focus.y, bounds.minY, bounds.maxY, size.height),
        },
    };
};
