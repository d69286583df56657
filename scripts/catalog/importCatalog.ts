import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chunk, isEqual } from 'es-toolkit';

import { CATALOG_REVISION_ID, type CatalogItem } from '@/domain/records/catalogItem';
import type { StoredImage } from '@/domain/records/storedImage';
import { normalizeText } from '@/domain/search';
import { CATALOG_PREFIX } from '@/domain/storageKeys';
import { listRecords } from '@/functions/src/database/readRecords';
import { runTransaction, setRecord } from '@/functions/src/database/writeRecords';
import type { Dependencies } from '@/functions/src/dependencies';
import { loadSharp } from '@/functions/src/media/loadSharp';
import { storeImage } from '@/functions/src/media/storeImage';

import type { CatalogRow } from './parseCatalogRows';

const CONCURRENT_ROW_COUNT = 8;
const MAX_IMAGE_SIDE_PX = 2048;

export type CatalogTarget = Pick<Dependencies, 'firestore' | 'objectStore'>;
export type ImportSummary = { addedCount: number; updatedCount: number; unchangedCount: number };

/** Keys derive from a file's content, so an unchanged image is not stored again and a changed one is never stale. */
const createImageLoader = (
    { objectStore }: CatalogTarget,
    existingItems: CatalogItem[],
): ((filePath: string) => Promise<StoredImage>) => {
    const imagesByPrefix = new Map(
        existingItems
            .flatMap(({ images }) => images)
            .map((image) => [`${path.posix.dirname(image.storageKey)}/`, Promise.resolve(image)]),
    );
    const storeFile = async (keyPrefix: string, bytes: Buffer): Promise<StoredImage> => {
        const sharp = await loadSharp();
        const masterBytes = await sharp(bytes)
            .autoOrient()
            .resize(MAX_IMAGE_SIDE_PX, MAX_IMAGE_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
            .flatten({ background: 'white' })
            .jpeg({ quality: 90 })
            .toBuffer();
        return storeImage(objectStore, { keyPrefix, masterBytes });
    };

    return async (filePath) => {
        const bytes = await readFile(filePath);
        const keyPrefix = `${CATALOG_PREFIX}${createHash('sha256').update(bytes).digest('hex').slice(0, 24)}/`;
        const image = imagesByPrefix.get(keyPrefix) ?? storeFile(keyPrefix, bytes);
        imagesByPrefix.set(keyPrefix, image);
        return image;
    };
};

/** Stores every image first, then writes all changed items in one transaction, so a failure imports nothing. */
export const importCatalog = async (
    target: CatalogTarget,
    { rows, imageDirectory }: { rows: CatalogRow[]; imageDirectory: string },
): Promise<ImportSummary> => {
    const existingItems = await listRecords(target, 'catalogItems', {});
    const existingById = new Map(existingItems.map((item) => [item.id, item]));
    const loadImage = createImageLoader(target, existingItems);

    const buildItem = async ({ rowNumber, images: fileNames, ...fields }: CatalogRow): Promise<CatalogItem> => {
        const loadFile = (fileName: string): Promise<StoredImage> =>
            loadImage(path.join(imageDirectory, fileName)).catch((error: Error) => {
                throw new Error(`Row ${rowNumber}, column "images", value "${fileName}": ${error.message}`);
            });
        // A row that names no image keeps the item's current ones.
        const images =
            fileNames.length > 0
                ? await Promise.all(fileNames.map(loadFile))
                : (existingById.get(fields.id)?.images ?? []);
        const imageKeys = images.map(({ storageKey }) => storageKey);
        return { ...fields, sortName: normalizeText(fields.name), images, imageKeys };
    };
    const items: CatalogItem[] = [];
    const problems: string[] = [];
    for (const rowBatch of chunk(rows, CONCURRENT_ROW_COUNT)) {
        for (const result of await Promise.allSettled(rowBatch.map(buildItem))) {
            if (result.status === 'fulfilled') items.push(result.value);
            else problems.push((result.reason as Error).message);
        }
    }
    if (problems.length > 0) throw new Error(problems.join('\n'));

    const changedItems = items.filter((item) => !isEqual(item, existingById.get(item.id)));
    if (changedItems.length > 0) {
        await runTransaction(target.firestore, async (scope) => {
            changedItems.forEach((item) => setRecord(scope, 'catalogItems', item));
            setRecord(scope, 'catalogRevisions', { id: CATALOG_REVISION_ID, revision: randomUUID() });
        });
    }
    const updatedCount = changedItems.filter(({ id }) => existingById.has(id)).length;
    return {
        addedCount: changedItems.length - updatedCount,
        updatedCount,
        unchangedCount: items.length - changedItems.length,
    };
};
