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

/** Puts each item in the first free area that holds its span, so a later small item fills an earlier gap. */
export const packCollage = <Item extends CellSpan>(
    items: Item[],
): { tiles: { item: Item; area: CellArea }[]; rowCount: number } => {
    const usedAreas: CellArea[] = [];
    const tiles = items.map((item) => {
        const area = findFreeArea(usedAreas, item);
        usedAreas.push(area);
        return { item, area };
    });
    return { tiles, rowCount: Math.max(0, ...usedAreas.map(({ row, rowSpan }) => row + rowSpan)) };
};
