import { COLLAGE_COLUMN_COUNT } from './limits';

export type CellSpan = { columnSpan: number; rowSpan: number };
export type CellArea = CellSpan & { column: number; row: number };

const isOverlapping = (first: CellArea, second: CellArea): boolean =>
    first.column < second.column + second.columnSpan &&
    second.column < first.column + first.columnSpan &&
    first.row < second.row + second.rowSpan &&
    second.row < first.row + first.rowSpan;

const findFreeArea = (usedAreas: CellArea[], { columnSpan, rowSpan }: CellSpan): CellArea => {
    for (let row = 0; ; row += 1) {
        for (let column = 0; column + columnSpan <= COLLAGE_COLUMN_COUNT; column += 1) {
            const area = { column, row, columnSpan, rowSpan };
            if (!usedAreas.some((usedArea) => isOverlapping(area, usedArea))) return area;
        }
    }
};

export type PackedCollage<Item> = { tiles: { item: Item; area: CellArea }[]; rowCount: number };

/** Puts each item in the first free area that holds its span, so a later small item fills an earlier gap. */
export const packCollage = <Item extends CellSpan>(items: Item[]): PackedCollage<Item> => {
    const usedAreas: CellArea[] = [];
    const tiles = items.map((item) => {
        const area = findFreeArea(usedAreas, item);
        usedAreas.push(area);
        return { item, area };
    });
    return { tiles, rowCount: Math.max(0, ...usedAreas.map(({ row, rowSpan }) => row + rowSpan)) };
};

/** `area` with one more column or row, on each of its four sides. */
const listExtensions = (area: CellArea): CellArea[] => [
    { ...area, columnSpan: area.columnSpan + 1 },
    { ...area, rowSpan: area.rowSpan + 1 },
    { ...area, column: area.column - 1, columnSpan: area.columnSpan + 1 },
    { ...area, row: area.row - 1, rowSpan: area.rowSpan + 1 },
];

/** Extends tiles over the free cells beside them, last tile first, so that the main image keeps its shape. */
export const fillGaps = <Item>({ tiles, rowCount }: PackedCollage<Item>): PackedCollage<Item> => {
    const isInside = ({ column, row, columnSpan, rowSpan }: CellArea): boolean =>
        column >= 0 && row >= 0 && column + columnSpan <= COLLAGE_COLUMN_COUNT && row + rowSpan <= rowCount;

    for (const tile of [...tiles].reverse()) {
        const area = listExtensions(tile.area).find(
            (extension) =>
                isInside(extension) && tiles.every((other) => other === tile || !isOverlapping(extension, other.area)),
        );
        if (area)
            return fillGaps({ tiles: tiles.map((other) => (other === tile ? { ...tile, area } : other)), rowCount });
    }
    return { tiles, rowCount };
};
