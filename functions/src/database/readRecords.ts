import { compact } from 'es-toolkit';
import {
    Timestamp,
    type DocumentSnapshot,
    type Firestore,
    type Query,
    type Transaction,
} from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

import { getRecordSchema, type CollectionName, type RecordFilters, type RecordOf } from '@/domain/collections';
import { DomainError } from '@/domain/errors/DomainError';
import { convertTimestamps } from '@/domain/records/fields';

/** Reads go through `transaction` when there is one. */
export type Reader = { firestore: Firestore; transaction?: Transaction };

export const parseSnapshot = <Name extends CollectionName>(
    collectionName: Name,
    snapshot: DocumentSnapshot,
): RecordOf<Name> =>
    getRecordSchema(collectionName).parse({
        ...convertTimestamps(snapshot.data() ?? {}, (value) => (value instanceof Timestamp ? value.toMillis() : value)),
        id: snapshot.id,
    });

/** Returns null for a document that fails its schema, and logs it. */
export const parseValidSnapshot = <Name extends CollectionName>(
    collectionName: Name,
    snapshot: DocumentSnapshot,
): RecordOf<Name> | null => {
    try {
        return parseSnapshot(collectionName, snapshot);
    } catch (error) {
        logError(`document ${snapshot.ref.path} is invalid`, error);
        return null;
    }
};

export const findRecord = async <Name extends CollectionName>(
    { firestore, transaction }: Reader,
    collectionName: Name,
    id: string,
): Promise<RecordOf<Name> | null> => {
    const reference = firestore.collection(collectionName).doc(id);
    const snapshot = await (transaction ? transaction.get(reference) : reference.get());
    return snapshot.exists ? parseSnapshot(collectionName, snapshot) : null;
};

export const getRecord = async <Name extends CollectionName>(
    reader: Reader,
    collectionName: Name,
    id: string,
): Promise<RecordOf<Name>> => {
    const record = await findRecord(reader, collectionName, id);
    if (record === null) throw new DomainError('not_found', `${collectionName}/${id} does not exist`);
    return record;
};

export const buildQuery = <Name extends CollectionName>(
    firestore: Firestore,
    collectionName: Name,
    filters: RecordFilters<Name>,
): Query =>
    Object.entries(filters).reduce<Query>(
        (query, [fieldName, value]) => query.where(fieldName, Array.isArray(value) ? 'in' : '==', value),
        firestore.collection(collectionName),
    );

/** Rejects when a document is invalid, because a check such as "is this the last admin?" must not overlook one. */
export const listRecords = async <Name extends CollectionName>(
    { firestore, transaction }: Reader,
    collectionName: Name,
    filters: RecordFilters<Name>,
): Promise<RecordOf<Name>[]> => {
    const query = buildQuery(firestore, collectionName, filters);
    const snapshot = await (transaction ? transaction.get(query) : query.get());
    return snapshot.docs.map((document) => parseSnapshot(collectionName, document));
};

/** Skips invalid documents. For work on each record that one of them must not block. */
export const listValidRecords = async <Name extends CollectionName>(
    firestore: Firestore,
    collectionName: Name,
    filters: RecordFilters<Name>,
): Promise<RecordOf<Name>[]> => {
    const { docs } = await buildQuery(firestore, collectionName, filters).get();
    return compact(docs.map((document) => parseValidSnapshot(collectionName, document)));
};
