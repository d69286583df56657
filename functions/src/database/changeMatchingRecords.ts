import {
    GrpcStatus,
    type BulkWriter,
    type Firestore,
    type Query,
    type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import type { CollectionName, RecordFilters, RecordOf } from '@/domain/collections';

import { buildQuery } from './readRecords';
import { serializeFields } from './writeRecords';

const PAGE_SIZE = 400;
/** The document was changed or deleted after it was read. The next page has it again if it still matches. */
const STALE_WRITE_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

const ignoreStaleWrite = (error: { code: GrpcStatus }): void => {
    if (!STALE_WRITE_CODES.includes(error.code)) throw error;
};

/**
 * Writes until `query` matches nothing. An atomic batch would not do: Firestore counts the deleted documents and their
 * index entries toward its 10 MiB, which a page of scans or job requests exceeds.
 */
const drainQuery = async (
    query: Query,
    writeDocument: (writer: BulkWriter, document: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> => {
    for (;;) {
        const { docs } = await query.select().limit(PAGE_SIZE).get();
        if (docs.length === 0) return;
        const writer = query.firestore.bulkWriter();
        const writes = docs.map((document) => writeDocument(writer, document).catch(ignoreStaleWrite));
        await Promise.all([...writes, writer.close()]);
    }
};

export const deleteMatchingRecords = <Name extends CollectionName>(
    firestore: Firestore,
    collectionName: Name,
    filters: RecordFilters<Name>,
): Promise<void> => drainQuery(buildQuery(firestore, collectionName, filters), (writer, { ref }) => writer.delete(ref));

/** `changes` must take a record out of `filters`, because pages repeat until no record matches. */
export const updateMatchingRecords = <Name extends CollectionName>(
    firestore: Firestore,
    collectionName: Name,
    { filters, changes }: { filters: RecordFilters<Name>; changes: Partial<RecordOf<Name>> },
): Promise<void> =>
    drainQuery(buildQuery(firestore, collectionName, filters), (writer, { ref, updateTime }) =>
        writer.update(ref, serializeFields(changes), { lastUpdateTime: updateTime }),
    );
