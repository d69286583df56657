import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';

import { readCatalogTable } from './catalogTable';
import { parseCatalogRows, type CatalogRow } from './parseCatalogRows';

export const readCatalogFile = async (filePath: string): Promise<CatalogRow[]> => {
    const bytes = await readFile(filePath);
    if (!isUtf8(bytes)) throw new Error(`${filePath} is not UTF-8 text. Save it as "CSV UTF-8".`);

    const { rows, ignoredHeaders } = readCatalogTable(new TextDecoder().decode(bytes));
    if (ignoredHeaders.length > 0) console.warn(`Ignored columns: ${ignoredHeaders.join(', ')}`);
    return parseCatalogRows(rows);
};
