import { skipToken, useQuery } from '@tanstack/react-query';

import { getScopeKey } from '@/api/live/liveQueryOptions';
import { findLoadedCopies, readListedCopies, selectLatestRecord } from '@/api/live/recordCopies';
import type { DocumentQuery } from '@/api/live/recordQuery';
import { useIsOffline } from '@/context/connection';
import { useLiveQueryStore } from '@/context/liveQueries';
import type { CollectionName } from '@/domain/collections';
import { idSchema } from '@/domain/records/fields';

import type { LiveRecord, QueryResult } from './types';
import { useLiveState } from './useLiveState';
import { useRefresh } from './useRefresh';

/**
 * One live record. `data` is null when it does not exist, which includes a malformed id from a link. Until the server
 * confirms it, `data` is the device's latest copy, from the record's own file or from any list.
 */
export const useLiveRecord = <Name extends CollectionName>(
    query: DocumentQuery<Name> | null,
): QueryResult<LiveRecord<Name> | null> => {
    const store = useLiveQueryStore();
    const isOffline = useIsOffline();
    const validQuery = query !== null && idSchema.safeParse(query.id).success ? query : null;
    const state = useLiveState(validQuery);
    const refresh = useRefresh(validQuery);
    const { data: listedCopies = [], isLoading: isReadingLists } = useQuery({
        queryKey: [...getScopeKey(store.userId, query?.workspaceId ?? null), 'listedCopies', validQuery],
        queryFn: validQuery !== null && isOffline ? () => readListedCopies(store, validQuery) : skipToken,
        gcTime: 0,
    });

    if (validQuery === null) return { data: query === null ? undefined : null, error: null, refresh };

    const ownCopies = state?.page ? [{ record: state.page.records[0] ?? null, receivedAt: state.page.receivedAt }] : [];
    const otherCopies = state?.isConfirmed ? [] : [...findLoadedCopies(store, validQuery), ...listedCopies];
    return {
        data: selectLatestRecord([...ownCopies, ...otherCopies]),
        error: state?.error ?? null,
        isReadingDevice: state === undefined || isReadingLists,
        refresh,
    };
};
