import type { CollectionName, RecordFilters, RecordOf } from '@/domain/collections';

export const FIRST_PAGE_SIZE = 24;

type QueryScope<Name extends CollectionName> = {
    collectionName: Name;
    /** The workspace that the records belong to, or null for records of the account. A list filters on it. */
    workspaceId: string | null;
};

export type DocumentQuery<Name extends CollectionName> = QueryScope<Name> & { id: string };

export type ListQuery<Name extends CollectionName> = QueryScope<Name> & {
    filters?: RecordFilters<Name>;
    /** Sorts by this numeric or timestamp field, highest first. */
    newestFirstBy?: keyof RecordOf<Name> & string;
    /** Sorts by this field, lowest first. For a list that is not paged. */
    ascendingBy?: keyof RecordOf<Name> & string;
    limit?: number;
    /** A whole collection that is searched on the device. Its listener stays open much longer than others. */
    isSearchList?: boolean;
};

export type RecordQuery<Name extends CollectionName> = DocumentQuery<Name> | ListQuery<Name>;

/** `isSaving` is true while the record has a write that the server has not answered. */
export type LiveRecord<Name extends CollectionName> = RecordOf<Name> & { isSaving?: boolean };

export type RecordPage<Name extends CollectionName> = {
    records: LiveRecord<Name>[];
    /** False when a limit may have cut the list short. */
    isComplete: boolean;
    /** When this device received the page. It decides between two copies of one record. */
    receivedAt: number;
    /** The records from `startIndex` on were merged in from an earlier page. */
    tail?: { startIndex: number; receivedAt: number };
};

/** Names a query within its scope, as a file name. The limit is left out, so all pages of a list share one cache. */
export const getQueryName = <Name extends CollectionName>(query: RecordQuery<Name>): string => {
    if ('id' in query) return `${query.collectionName}--id-${query.id}`;
    const filterNames = Object.entries(query.filters ?? {}).map(([fieldName, value]) => `${fieldName}-${value}`);
    const sortField = query.newestFirstBy ?? query.ascendingBy;
    const orderNames = sortField ? [`by-${sortField}`] : [];
    return [query.collectionName, ...filterNames.sort(), ...orderNames].join('--');
};
