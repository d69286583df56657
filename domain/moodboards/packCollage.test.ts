import fc from 'fast-check';
import { range } from 'es-toolkit';

import { packCollage } from './packCollage';

const spanArbitrary = fc.record({
    columnSpan: fc.integer({ min: 1, max: 3 }),
    rowSpan: fc.integer({ min: 1, max: 3 }),
});

test('fills an earlier gap with a later small item', () => {
    const { tiles } = packCollage([
        { columnSpan: 2, rowSpan: 1 },
        { columnSpan: 3, rowSpan: 1 },
        { columnSpan: 1, rowSpan: 1 },
    ]);

    expect(tiles[2].area).toMatchObject({ column: 2, row: 0 });
});

test('gives each cell to at most one item', () => {
    fc.assert(
        fc.property(fc.array(spanArbitrary, { maxLength: 60 }), (spans) => {
            const cellNames = packCollage(spans).tiles.flatMap(({ area: { column, row, columnSpan, rowSpan } }) =>
                range(column, column + columnSpan).flatMap((x) => range(row, row + rowSpan).map((y) => `${x},${y}`)),
            );
            expect(new Set(cellNames).size).toBe(cellNames.length);
        }),
    );
});
