import { createHash } from 'node:crypto';

import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { idSchema, nameSchema } from '@/domain/records/fields';
import { normalizeText } from '@/domain/search';

import type { TableRow } from './catalogTable';

const MAX_ROW_COUNT = 10_000;
const MAX_FINISH_COUNT = 40;
const MAX_IMAGE_COUNT = 8;

const listSchema = z
    .string()
    .default('')
    .transform((cell) => uniq(cell.split(/[|;,]/).map((part) => part.trim())).filter(Boolean));

const dimensionSchema = z
    .string()
    .default('')
    .transform((cell) => cell.replace(/ ?cm$/i, ''))
    .refine((cell) => !/^[1-9]\d{0,2}[.,]\d{3}$/.test(cell), {
        error: 'It could be a decimal or thousands. Use at most two decimals and no thousands separator.',
        abort: true,
    })
    .refine((cell) => /^(\d+([.,]\d+)?(e[+-]?\d+)?)?$/i.test(cell), 'Use a number of centimeters, such as 82.5.')
    .transform((cell) => (cell === '' ? null : Number(cell.replace(',', '.'))))
    .pipe(z.number().positive('Use a size above zero, or leave it empty.').nullable());

const rowSchema = z.object({
    id: z.string().default(''),
    name: nameSchema,
    category: nameSchema,
    finishes: listSchema.pipe(z.array(nameSchema).max(MAX_FINISH_COUNT, `Use at most ${MAX_FINISH_COUNT} finishes.`)),
    widthCm: dimensionSchema,
    depthCm: dimensionSchema,
    heightCm: dimensionSchema,
    images: listSchema.pipe(z.array(z.string()).max(MAX_IMAGE_COUNT, `Use at most ${MAX_IMAGE_COUNT} images.`)),
});

/** `images` are file names, relative to the image directory. */
export type CatalogRow = z.infer<typeof rowSchema> & { rowNumber: number };

const hashText = (text: string): string => createHash('sha256').update(text).digest('hex').slice(0, 24);

/** The same row gets the same id on every run, which is what makes a second import an update. */
const getItemId = ({ id, name }: { id: string; name: string }): string =>
    idSchema.safeParse(id).success ? id : hashText(id || name.toLowerCase());

/** "Sofas" and "sofas" are one category, spelled as in its first row. */
const unifyCategories = (rows: CatalogRow[]): CatalogRow[] => {
    const spellings = new Map(rows.map(({ category }) => [normalizeText(category), category] as const).reverse());
    return rows.map((row) => ({ ...row, category: spellings.get(normalizeText(row.category)) ?? row.category }));
};

/** Throws one error that lists every problem with its row and column. */
export const parseCatalogRows = (tableRows: TableRow[]): CatalogRow[] => {
    if (tableRows.length === 0) throw new Error('The file has no rows below its header.');
    if (tableRows.length > MAX_ROW_COUNT) {
        throw new Error(`The file has ${tableRows.length} rows; one import takes at most ${MAX_ROW_COUNT}.`);
    }

    const problems: string[] = [];
    const rowsById = new Map<string, CatalogRow>();
    for (const { rowNumber, cells } of tableRows) {
        const { data, error } = rowSchema.safeParse(cells);
        if (error !== undefined) {
            for (const { path, message } of error.issues) {
                const columnName = path[0] as keyof TableRow['cells'];
                problems.push(`Row ${rowNumber}, column "${columnName}", value "${cells[columnName]}": ${message}`);
            }
            continue;
        }
        const id = getItemId(data);
        const earlierRow = rowsById.get(id);
        if (earlierRow === undefined) rowsById.set(id, { ...data, id, rowNumber });
        else {
            const location = `Row ${rowNumber}, column "${data.id ? 'id' : 'name'}"`;
            problems.push(`${location}: repeats row ${earlierRow.rowNumber}. Give each item its own id.`);
        }
    }
    if (problems.length > 0) throw new Error(problems.join('\n'));
    return unifyCategories([...rowsById.values()]);
};
