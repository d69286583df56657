import fc from 'fast-check';

import { armTypeSchema, lineIdSchema, moduleTypeSchema } from '../records/sofaConfig';
import {
    addModule,
    changeLine,
    DEFAULT_DESIGN,
    mirrorDesign,
    moveModule,
    removeModule,
    STARTING_LAYOUTS,
} from './designEdits';
import { isBuildable } from './isBuildable';
import { layOutSofa } from './layOutSofa';

const getSize = (fields) => {
    const { widthCm, depthCm } = layOutSofa({ ...DEFAULT_DESIGN, ...fields });
    return [widthCm, depthCm];
};

test.each([
    ['lineA', 'Straight', 20 + 3 * 90 + 20, 102],
    ['lineA', 'Chaise', 20 + 2 * 90 + 98 + 20, 168],
    ['lineA', 'L-shape', 20 + 2 * 90 + 102, 102 + 90 + 20],
    ['lineA', 'U-shape', 102 + 2 * 90 + 102, 102 + 90 + 20],
    ['lineB', 'Straight', 26 + 3 * 85 + 26, 94],
    ['lineB', 'Chaise', 26 + 2 * 85 + 90 + 26, 155],
    ['lineB', 'L-shape', 26 + 2 * 85 + 94, 94 + 85 + 26],
    ['lineB', 'U-shape', 94 + 2 * 85 + 94, 94 + 85 + 26],
])('%s %s measures %i × %i cm', (line, layoutName, widthCm, depthCm) => {
    expect(getSize({ line, modules: STARTING_LAYOUTS[layoutName] })).toEqual([widthCm, depthCm]);
});

test('each end has its own arm', () => {
    expect(getSize({ modules: ['mediumSeat'], leftArm: 'slim', rightArm: 'none' })).toEqual([10 + 90, 102]);
});

test('an ottoman at the end takes no arm', () => {
    expect(getSize({ modules: ['mediumSeat', 'ottoman'] })).toEqual([20 + 90 + 75, 102]);
});

describe('after any sequence of edits', () => {
    const indexArbitrary = fc.nat(12);
    const editArbitrary = fc.oneof(
        {
            weight: 5,
            arbitrary: fc.tuple(fc.constantFrom(...moduleTypeSchema.options), indexArbitrary).map(
                ([type, index]) =>
                    (design) =>
                        addModule(design, type, index)?.design,
            ),
        },
        fc.tuple(indexArbitrary, fc.constantFrom(-1, 1)).map(
            ([index, step]) =>
                (design) =>
                    moveModule(design, index, step)?.design,
        ),
        indexArbitrary.map((index) => (design) => removeModule(design, index)),
        fc.constantFrom(...lineIdSchema.options).map((line) => (design) => changeLine(design, line)),
        fc
            .tuple(fc.constantFrom('leftArm', 'rightArm'), fc.constantFrom(...armTypeSchema.options))
            .map(([field, arm]) => (design) => ({ ...design, [field]: arm })),
    );
    const designArbitrary = fc
        .tuple(
            fc.constantFrom(...Object.values(STARTING_LAYOUTS)),
            fc.array(editArbitrary, { maxLength: 25, size: 'max' }),
        )
        .map(([modules, edits]) =>
            edits.reduce((design, edit) => edit(design) ?? design, { ...DEFAULT_DESIGN, modules }),
        );
    const assertForAllDesigns = (assertDesign) =>
        fc.assert(fc.property(designArbitrary, assertDesign), { numRuns: 300 });

    const getSharedArea = (a, b) =>
        Math.max(0, Math.min(a.maxX, b.maxX) - Math.max(a.minX, b.minX)) *
        Math.max(0, Math.min(a.maxY, b.maxY) - Math.max(a.minY, b.minY));

    test('no two pieces overlap', () =>
        assertForAllDesigns((design) => {
            const allBounds = layOutSofa(design).pieces.map(({ bounds }) => bounds);
            const sharedAreas = allBounds.flatMap((a, index) =>
                allBounds.slice(index + 1).map((b) => getSharedArea(a, b)),
            );
            expect(sharedAreas.filter((area) => area > 0)).toEqual([]);
        }));

    test('mirroring keeps the dimensions', () =>
        assertForAllDesigns((design) => {
            expect(getSize(mirrorDesign(design))).toEqual(getSize(design));
        }));

    test('the mirrored sofa can be built', () =>
        assertForAllDesigns((design) => {
            expect(isBuildable(mirrorDesign(design))).toBe(true);
        }));
});
