import { findLoadedRecord } from '@/api/live/liveQueryOptions';
import type { DocumentQuery } from '@/api/live/recordQuery';
import { useLiveQueryStore } from '@/context/liveQueries';
import type { CollectionName } from '@/domain/collections';
import { idSchema } from '@/domain/records/fields';

import type { LiveRecord, QueryResult } from './types';
import { useLiveState } from './useLiveState';
import { useRefresh } from './useRefresh';

/** One live record. `data` is null when it does not exist, which includes a malformed id from a link. */
export const useLiveRecord = <Name extends CollectionName>(
    query: DocumentQuery<Name> | null,
): QueryResult<LiveRecord<Name> | null> => {
    const store = useLiveQueryStore();
    const validQuery = query !== null && idSchema.safeParse(query.id).success ? query : null;
    const state = useLiveState(validQuery);
    const refresh = useRefresh(validQuery);

    if (validQuery === null) return { data: query === null ? undefined : null, error: null, refresh };
    const data = state?.page ? (state.page.records[0] ?? null) : findLoadedRecord(store, validQuery);
    return { data, error: state?.error ?? null, refresh };
};
