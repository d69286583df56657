import { importCatalog } from '@/scripts/catalog/importCatalog';
import { readCatalogFile } from '@/scripts/catalog/readCatalogFile';

import type { SeedContext } from './seedContext';

export const seedCatalog = async (context: SeedContext): Promise<void> => {
    const rows = await readCatalogFile('dev/seed/media/catalog.csv');
    await importCatalog(context, { rows, imageDirectory: 'dev/seed/media' });
};
