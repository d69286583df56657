import type { DocumentReference, Firestore, Query, WriteBatch } from 'firebase-admin/firestore';

import type { CollectionName, RecordFilters, RecordOf } from '@/domain/collections';

import { buildQuery } from './readRecords';
import { serializeFields } from './writeRecords';

const BATCH_SIZE = 400;

/** Writes in batches until `query` matches nothing, so `addWrite` must take the document out of it. */
export const drainQuery = async (
    query: Query,
    addWrite: (batch: WriteBatch, reference: DocumentReference) => void,
): Promise<void> => {
    for (;;) {
        const { docs } = await query.select().limit(BATCH_SIZE).get();
        if (docs.length === 0) return;
        const batch = query.firestore.batch();
        docs.forEach(({ ref }) => addWrite(batch, ref));
        await batch.commit();
    }
};

export const deleteMatchingRecords = <Name extends CollectionName>(
    firestore: Firestore,
    collectionName: Name,
    filters: RecordFilters<Name>,
): Promise<void> => drainQuery(buildQuery(firestore, collectionName, filters), (batch, ref) => batch.delete(ref));

/** `changes` must take a record out of `filters`, because batches repeat until no record matches. */
export const updateMatchingRecords = <Name extends CollectionName>(
    firestore: Firestore,
    collectionName: Name,
    { filters, changes }: { filters: RecordFilters<Name>; changes: Partial<RecordOf<Name>> },
): Promise<void> =>
    drainQuery(buildQuery(firestore, collectionName, filters), (batch, ref) =>
        batch.update(ref, serializeFields(changes)),
    );
