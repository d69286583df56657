import { unionBy } from 'es-toolkit';

import type { CollectionName } from '@/domain/collections';

import type { LiveRecord, RecordPage, RecordQuery } from './recordQuery';

/** Keeps the known records that sort after a limited `page`, so that they can still be scrolled to offline. */
export const mergePages = <Name extends CollectionName>(
    query: RecordQuery<Name>,
    page: RecordPage<Name>,
    knownPage: RecordPage<Name> | null,
): RecordPage<Name> => {
    const sortField = 'id' in query ? undefined : query.newestFirstBy;
    const lastRecord = page.records.at(-1);
    if (page.isComplete || knownPage === null || sortField === undefined || lastRecord === undefined) return page;

    const getSortValue = (record: LiveRecord<Name>): number => Number(record[sortField]);
    const pageIds = new Set(page.records.map(({ id }) => id));
    const olderRecords = knownPage.records.filter(
        (record) => !pageIds.has(record.id) && getSortValue(record) <= getSortValue(lastRecord),
    );
    const tail = { startIndex: page.records.length, receivedAt: (knownPage.tail ?? knownPage).receivedAt };
    return { ...page, records: [...page.records, ...olderRecords], tail };
};

/** Copies the records with an unanswered write from `localPage`, which is otherwise unreliable, into `knownPage`. */
export const mergeSavingRecords = <Name extends CollectionName>(
    localPage: RecordPage<Name>,
    knownPage: RecordPage<Name>,
): RecordPage<Name> => {
    const savingRecords = localPage.records.filter(({ isSaving }) => isSaving);
    if (savingRecords.length === 0) return knownPage;
    return { ...knownPage, records: unionBy(savingRecords, knownPage.records, ({ id }) => id) };
};
