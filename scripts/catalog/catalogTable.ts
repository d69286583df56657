import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t'];

/** Column names by header text, compared without case, spaces and punctuation. */
const COLUMN_NAMES = {
    id: 'id',
    sku: 'id',
    name: 'name',
    category: 'category',
    finishes: 'finishes',
    widthcm: 'widthCm',
    depthcm: 'depthCm',
    heightcm: 'heightCm',
    images: 'images',
    imagekeys: 'images',
} as const;

type ColumnName = (typeof COLUMN_NAMES)[keyof typeof COLUMN_NAMES];

/** `rowNumber` is the one that a spreadsheet shows. `cells` has the columns that the file has. */
export type TableRow = { rowNumber: number; cells: Partial<Record<ColumnName, string>> };

export type CatalogTable = { rows: TableRow[]; ignoredHeaders: string[] };

const normalizeHeader = (header: string): string => header.toLowerCase().replace(/[^a-z]/g, '');

const findColumnName = (header: string): ColumnName | undefined =>
    Object.entries(COLUMN_NAMES).find(([headerText]) => headerText === normalizeHeader(header))?.[1];

const isHeaderRow = (cells: string[]): boolean => {
    const columnNames = cells.map(findColumnName);
    return columnNames.includes('name') && columnNames.includes('category');
};

const assertUnambiguousHeaders = (headers: string[], rowNumber: number): void =>
    headers.forEach((header, index) => {
        const columnName = findColumnName(header);
        const location = `Row ${rowNumber}, column "${header}"`;
        if (columnName === undefined && /^(width|depth|height)/.test(normalizeHeader(header))) {
            throw new Error(`${location}: dimensions must be in centimeters, under widthCm, depthCm and heightCm.`);
        }
        if (columnName !== undefined && headers.map(findColumnName).indexOf(columnName) !== index) {
            throw new Error(`${location}: another column already gives the ${columnName}.`);
        }
    });

/** Finds the header row under any title rows, with whichever delimiter makes it one, and reads the rows below it. */
export const readCatalogTable = (text: string): CatalogTable => {
    const csvText = text.normalize().replace(/\r\n?/g, '\n');
    const parsed = DELIMITERS.map((delimiter) => Papa.parse<string[]>(csvText, { delimiter, newline: '\n' })).find(
        ({ data }) => data.some(isHeaderRow),
    );
    if (parsed === undefined) throw new Error('No header row with the columns "name" and "category" was found.');

    const [syntaxError] = parsed.errors;
    if (syntaxError !== undefined) throw new Error(`Row ${(syntaxError.row ?? 0) + 1}: ${syntaxError.message}.`);

    const records = parsed.data.map((cells) => cells.map((cell) => cell.replace(/\s+/g, ' ').trim()));
    const headerIndex = records.findIndex(isHeaderRow);
    const headers = records[headerIndex] ?? [];
    assertUnambiguousHeaders(headers, headerIndex + 1);
    const columnNames = headers.map(findColumnName);

    const rows = records.flatMap((cells, index): TableRow[] => {
        if (index <= headerIndex || cells.every((cell) => cell === '') || isHeaderRow(cells)) return [];
        const strayCell = cells.slice(headers.length).find((cell) => cell !== '');
        if (strayCell !== undefined) {
            throw new Error(
                `Row ${index + 1}, column ${headers.length + 1}: "${strayCell}" is past the last header. ` +
                    'Put quotes around a value that contains the delimiter.',
            );
        }
        const entries = columnNames.flatMap((name, columnIndex) => (name ? [[name, cells[columnIndex] ?? '']] : []));
        return [{ rowNumber: index + 1, cells: Object.fromEntries(entries) }];
    });
    return { rows, ignoredHeaders: headers.filter((header) => header !== '' && findColumnName(header) === undefined) };
};
