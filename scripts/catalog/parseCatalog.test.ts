import { readCatalogTable } from './catalogTable';
import { parseCatalogRows } from './parseCatalogRows';

const HEADER = 'name,category,finishes,widthCm';
const CLEAN_FILE = `${HEADER}\nOumé,Sofas,Velvet | Walnut,281.5\n`;

const parseItems = (text) => parseCatalogRows(readCatalogTable(text).rows).map(({ rowNumber, ...item }) => item);

test('reads a row into an item', () => {
    expect(parseItems(CLEAN_FILE)).toMatchObject([
        { name: 'Oumé', category: 'Sofas', finishes: ['Velvet', 'Walnut'], widthCm: 281.5, heightCm: null },
    ]);
});

test.each([
    ['semicolons and decimal commas', 'name;category;finishes;widthCm\r\nOumé;Sofas;Velvet, Walnut;281,5\r\n'],
    ['other header spellings', 'Name, CATEGORY ,Finishes,Width (cm)\nOumé,Sofas,Velvet|Walnut,281.5 cm'],
    ['title and empty rows', `Spring range,,,\n\n${HEADER}\n,,,\nOumé,Sofas,Velvet|Walnut,281.5\n,,,\n`],
    ['decomposed accents', CLEAN_FILE.normalize('NFD')],
])('gives the same items for a file with %s', (_description, text) => {
    expect(parseItems(text)).toEqual(parseItems(CLEAN_FILE));
});

test.each([
    ['an ambiguous number', `${HEADER}\nOumé,Sofas,,1.234`, 'Row 2, column "widthCm", value "1.234"'],
    ['a dimension in another unit', 'name,category,Width (mm)\nOumé,Sofas,2810', 'Row 1, column "Width (mm)"'],
    ['an unquoted decimal comma', `${HEADER}\nOumé,Sofas,,281,5`, 'Row 2, column 5'],
    ['a missing name', `${HEADER}\n\n,Sofas,,`, 'Row 3, column "name"'],
    ['a repeated item', `${HEADER}\nOumé,Sofas,,\noumé,Chairs,,`, 'Row 3, column "name": repeats row 2'],
])('refuses %s with its row and column', (_description, text, expectedMessage) => {
    expect(() => parseItems(text)).toThrow(expectedMessage);
});

test('treats categories that differ only in case as one', () => {
    const items = parseItems(`${HEADER}\nOumé,Sofas,,\nTavrin,SOFAS,,`);

    expect(items.map(({ category }) => category)).toEqual(['Sofas', 'Sofas']);
});
