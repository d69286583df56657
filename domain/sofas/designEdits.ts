import { range, sortBy } from 'es-toolkit';

import type { LineId, ModuleType, SofaDesign } from '../records/sofaConfig';
import { isBuildable } from './isBuildable';
import { getFinish, SOFA_LINES } from './lines';

export const STARTING_LAYOUTS = {
    Straight: ['mediumSeat', 'mediumSeat', 'mediumSeat'],
    Chaise: ['mediumSeat', 'mediumSeat', 'chaise'],
    'L-shape': ['mediumSeat', 'mediumSeat', 'corner', 'mediumSeat'],
    'U-shape': ['mediumSeat', 'corner', 'mediumSeat', 'mediumSeat', 'corner', 'mediumSeat'],
} satisfies Record<string, ModuleType[]>;

export const DEFAULT_DESIGN: SofaDesign = {
    line: 'lineA',
    modules: STARTING_LAYOUTS.Chaise,
    leftArm: 'wide',
    rightArm: 'wide',
    finish: SOFA_LINES.lineA.finishes[0].id,
    placement: null,
};

/** `index` is where the added or moved module is in `design`. */
type ModuleEdit = { design: SofaDesign; index: number };

const keepIfBuildable = (design: SofaDesign): SofaDesign | null => (isBuildable(design) ? design : null);

const omitModule = (design: SofaDesign, index: number): SofaDesign => ({
    ...design,
    modules: design.modules.filter((_, moduleIndex) => moduleIndex !== index),
});

const insertAtFirstBuildable = (design: SofaDesign, type: ModuleType, indexes: number[]): ModuleEdit | null =>
    indexes
        .map((index) => {
            const modules = [...design.modules.slice(0, index), type, ...design.modules.slice(index)];
            return { design: { ...design, modules }, index };
        })
        .find((edit) => isBuildable(edit.design)) ?? null;

/** Inserts as near to `preferredIndex` as the module connects. Null when it connects nowhere. */
export const addModule = (design: SofaDesign, type: ModuleType, preferredIndex: number): ModuleEdit | null => {
    const candidates = range(design.modules.length + 1).map((index) => ({ index }));
    const nearestFirst = sortBy(candidates, [({ index }) => Math.abs(index - preferredIndex)]);
    return insertAtFirstBuildable(
        design,
        type,
        nearestFirst.map(({ index }) => index),
    );
};

/** Moves to the next index in the direction of `step` at which the module connects. Null when there is none. */
export const moveModule = (design: SofaDesign, index: number, step: -1 | 1): ModuleEdit | null => {
    const type = design.modules[index];
    if (type === undefined) return null;
    const indexes = range(index + step, step === 1 ? design.modules.length : -1, step);
    return insertAtFirstBuildable(omitModule(design, index), type, indexes);
};

/** Null when the remaining modules do not connect. */
export const removeModule = (design: SofaDesign, index: number): SofaDesign | null =>
    keepIfBuildable(omitModule(design, index));

/** Null when the layout overlaps itself in the sizes of `line`. */
export const changeLine = (design: SofaDesign, line: LineId): SofaDesign | null =>
    keepIfBuildable({ ...design, line, finish: getFinish({ line, finish: design.finish }).id });

export const mirrorDesign = (design: SofaDesign): SofaDesign => ({
    ...design,
    modules: [...design.modules].reverse(),
    leftArm: design.rightArm,
    rightArm: design.leftArm,
});
