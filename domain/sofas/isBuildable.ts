import { windowed } from 'es-toolkit';

import type { ModuleType, SofaDesign } from '../records/sofaConfig';
import { areBoundsWithin } from '../geometry/polygons';
import { layOutSofa } from './layOutSofa';
import { MAX_SOFA_CORNERS, MAX_SOFA_MODULES } from './limits';

/** These have a connector on one side only. */
const END_MODULES: ModuleType[] = ['chaise', 'ottoman'];
/** Beside a corner, these would stand in front of its seat. */
const EXCLUDED_BESIDE_CORNER: ModuleType[] = ['corner', 'chaise'];
/** Sizes are whole centimeters, so pieces that overlap share at least this much. */
const MIN_OVERLAP_CM = 1;

const canConnect = (pair: ModuleType[]): boolean =>
    !(pair.includes('corner') && pair.every((type) => EXCLUDED_BESIDE_CORNER.includes(type)));

const hasOverlap = (design: SofaDesign): boolean => {
    const { pieces } = layOutSofa(design);
    return pieces.some((piece, index) =>
        pieces.slice(index + 1).some((other) => areBoundsWithin(piece.bounds, other.bounds, -MIN_OVERLAP_CM)),
    );
};

export const isBuildable = (design: SofaDesign): boolean => {
    const { modules } = design;
    return (
        modules.length <= MAX_SOFA_MODULES &&
        modules.some((type) => type !== 'ottoman') &&
        modules.filter((type) => type === 'corner').length <= MAX_SOFA_CORNERS &&
        !modules.slice(1, -1).some((type) => END_MODULES.includes(type)) &&
        windowed(modules, 2).every(canConnect) &&
        !hasOverlap(design)
    );
};
