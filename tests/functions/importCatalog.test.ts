import { randomUUID } from 'node:crypto';

import { createFakeDependencies } from '@/dev/functions/createFakeDependencies';
import { connectAdmin } from '@/dev/stack/connectAdmin';
import { getRecord, listRecords } from '@/functions/src/database/readRecords';
import { readCatalogTable } from '@/scripts/catalog/catalogTable';
import { importCatalog } from '@/scripts/catalog/importCatalog';
import { parseCatalogRows } from '@/scripts/catalog/parseCatalogRows';

const createEmptyTarget = () => ({ ...connectAdmin(`demo-${randomUUID().slice(0, 8)}`), ...createFakeDependencies() });

const importLines = (target, ...lines) =>
    importCatalog(target, {
        rows: parseCatalogRows(readCatalogTable(['name,category,images', ...lines].join('\n')).rows),
        imageDirectory: 'dev/seed/media/products',
    });

test('a second import updates an item and does not duplicate it', async () => {
    const target = createEmptyTarget();
    await importLines(target, 'Orza,Vases,vase.jpg');

    await importLines(target, 'Orza,Accessories,vase.jpg');

    expect(await listRecords(target, 'catalogItems', {})).toMatchObject([
        { name: 'Orza', category: 'Accessories', images: [{ width: 800 }] },
    ]);
});

test('an unchanged import keeps the revision, so devices fetch nothing', async () => {
    const target = createEmptyTarget();
    await importLines(target, 'Orza,Vases,vase.jpg');
    const revision = await getRecord(target, 'catalogRevisions', 'current');

    await importLines(target, 'Orza,Vases,vase.jpg');

    expect(await getRecord(target, 'catalogRevisions', 'current')).toEqual(revision);
});

test('a missing image imports no row', async () => {
    const target = createEmptyTarget();

    await expect(importLines(target, 'Orza,Vases,vase.jpg', 'Tazmi,Rugs,absent.jpg')).rejects.toThrow(
        'Row 3, column "images"',
    );

    expect(await listRecords(target, 'catalogItems', {})).toEqual([]);
});
