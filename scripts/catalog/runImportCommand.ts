import path from 'node:path';
import { parseArgs } from 'node:util';

import { importCatalog, type CatalogTarget } from './importCatalog';
import { readCatalogFile } from './readCatalogFile';

const USAGE = 'Usage: npm run catalog:import -- FILE.csv [--images DIRECTORY] [--dry-run]';

const importFromArguments = async (connectTarget: () => CatalogTarget): Promise<string> => {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: { images: { type: 'string' }, 'dry-run': { type: 'boolean' } },
    });
    const [filePath] = positionals;
    if (filePath === undefined || positionals.length > 1) throw new Error(USAGE);

    const rows = await readCatalogFile(filePath);
    if (values['dry-run'])
        return JSON.stringify(
            rows.map(({ rowNumber, ...item }) => item),
            null,
            2,
        );

    const imageDirectory = values.images ?? path.dirname(filePath);
    const { addedCount, updatedCount, unchangedCount } = await importCatalog(connectTarget(), { rows, imageDirectory });
    return `${addedCount} added, ${updatedCount} updated, ${unchangedCount} unchanged.`;
};

/** `connectTarget` is not called for a dry run, which therefore needs no settings and no server. */
export const runImportCommand = (connectTarget: () => CatalogTarget): Promise<void> =>
    importFromArguments(connectTarget).then(console.log, (error: Error) => {
        console.error(`Nothing was imported.\n${error.message}`);
        process.exitCode = 1;
    });
