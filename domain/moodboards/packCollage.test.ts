import fc from 'fast-check';
import { range } from 'es-toolkit';

import { fillGaps, packCollage } from './packCollage';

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

test.each([
    ['under a landscape', { columnSpan: 3, rowSpan: 2 }, { column: 0, row: 2, columnSpan: 3, rowSpan: 1 }],
    ['beside a portrait', { columnSpan: 2, rowSpan: 3 }, { column: 2, row: 0, columnSpan: 1, rowSpan: 3 }],
])('extends the second of two images over the gap %s', (_description, mainSpan, expectedArea) => {
    const { tiles } = fillGaps(packCollage([mainSpan, { columnSpan: 1, rowSpan: 1 }]));

    expect(tiles[1].area).toEqual(expectedArea);
});

test.each([
    ['as packed', packCollage],
    ['with its gaps filled', (spans) => fillGaps(packCollage(spans))],
])('gives each cell of a collage %s to at most one item', (_description, layOutCollage) => {
    fc.assert(
        fc.property(fc.array(spanArbitrary, { maxLength: 60 }), (spans) => {
            const cellNames = layOutCollage(spans).tiles.flatMap(({ area: { column, row, columnSpan, rowSpan } }) =>
                range(column, column + columnSpan).flatMap((x) => range(row, row + rowSpan).map((y) => `${x},${y}`)),
            );
            expect(new Set(cellNames).size).toBe(cellNames.length);
        }),
    );
});
