import {
    collection,
    doc,
    getDocFromServer,
    getDocsFromServer,
    limit,
    onSnapshot,
    orderBy,
    query as buildQuery,
    Timestamp,
    where,
    type DocumentSnapshot,
    type Firestore,
    type Query,
    type SnapshotMetadata,
} from 'firebase/firestore';

import { getRecordSchema, type CollectionName } from '@/domain/collections';
import type { DomainError } from '@/domain/errors/DomainError';
import { convertTimestamps } from '@/domain/records/fields';

import { convertFirebaseError, throwDomainError } from '../convertFirebaseError';
import type { DocumentQuery, ListQuery, LiveRecord, RecordPage, RecordQuery } from './recordQuery';

// Without this, the server's confirmation of an unchanged result raises no event.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export type RecordObserver<Name extends CollectionName> = {
    onPage: (page: RecordPage<Name>, metadata: SnapshotMetadata) => void;
    onError: (error: DomainError) => void;
};

/** Returns no record for a missing document, and for one that fails its schema, so that it cannot break a list. */
const parseDocument = <Name extends CollectionName>(
    collectionName: Name,
    snapshot: DocumentSnapshot,
): LiveRecord<Name>[] => {
    const fields = snapshot.data({ serverTimestamps: 'estimate' });
    if (fields === undefined) return [];

    const { data, error } = getRecordSchema(collectionName).safeParse({
        ...convertTimestamps(fields, (value) => (value instanceof Timestamp ? value.toMillis() : value)),
        id: snapshot.id,
    });
    if (error !== undefined) {
        console.warn(`Skipping invalid document ${snapshot.ref.path}: ${error.message}`);
        return [];
    }
    return [{ ...data, ...(snapshot.metadata.hasPendingWrites && { isSaving: true }) }];
};

const createDocumentPage = <Name extends CollectionName>(
    { collectionName, workspaceId }: DocumentQuery<Name>,
    snapshot: DocumentSnapshot,
): RecordPage<Name> => {
    const isInScope = workspaceId === null || (snapshot.get('workspaceId') ?? workspaceId) === workspaceId;
    const records = isInScope ? parseDocument(collectionName, snapshot) : [];
    return { records, isComplete: true, receivedAt: Date.now() };
};

const buildListQuery = <Name extends CollectionName>(firestore: Firestore, query: ListQuery<Name>): Query => {
    const filters = { ...query.filters, ...(query.workspaceId !== null && { workspaceId: query.workspaceId }) };
    return buildQuery(
        collection(firestore, query.collectionName),
        ...Object.entries(filters).map(([fieldName, value]) =>
            where(fieldName, Array.isArray(value) ? 'in' : '==', value),
        ),
        ...(query.newestFirstBy ? [orderBy(query.newestFirstBy, 'desc')] : []),
        ...(query.ascendingBy ? [orderBy(query.ascendingBy)] : []),
        ...(query.limit ? [limit(query.limit)] : []),
    );
};

export const subscribeToRecords = <Name extends CollectionName>(
    firestore: Firestore,
    query: RecordQuery<Name>,
    { onPage, onError }: RecordObserver<Name>,
): (() => void) => {
    const reportError = (error: unknown): void => onError(convertFirebaseError(error));
    if ('id' in query) {
        return onSnapshot(
            doc(firestore, query.collectionName, query.id),
            LISTEN_OPTIONS,
            (snapshot) => onPage(createDocumentPage(query, snapshot), snapshot.metadata),
            reportError,
        );
    }

    // Only changed documents are parsed again, so an unchanged record keeps its identity and its row does not render.
    const parsedById = new Map<string, LiveRecord<Name>[]>();
    return onSnapshot(
        buildListQuery(firestore, query),
        LISTEN_OPTIONS,
        (snapshot) => {
            for (const { type, doc: document } of snapshot.docChanges(LISTEN_OPTIONS)) {
                if (type === 'removed') parsedById.delete(document.id);
                else parsedById.set(document.id, parseDocument(query.collectionName, document));
            }
            const records = snapshot.docs.flatMap(({ id }) => parsedById.get(id) ?? []);
            onPage({ records, isComplete: snapshot.size !== query.limit, receivedAt: Date.now() }, snapshot.metadata);
        },
        reportError,
    );
};

/** Reads from the server once. Rejects with `unreachable` instead of answering from Firestore's memory. */
export const fetchRecords = async <Name extends CollectionName>(
    firestore: Firestore,
    query: RecordQuery<Name>,
): Promise<RecordPage<Name>> => {
    if ('id' in query) {
        const reference = doc(firestore, query.collectionName, query.id);
        return createDocumentPage(query, await getDocFromServer(reference).catch(throwDomainError));
    }
    const { docs, size } = await getDocsFromServer(buildListQuery(firestore, query)).catch(throwDomainError);
    return {
        records: docs.flatMap((document) => parseDocument(query.collectionName, document)),
        isComplete: size !== query.limit,
        receivedAt: Date.now(),
    };
};
