import { useCallback } from 'react';

import { skipToken, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';

import { getLiveQueryOptions, type LiveState } from '@/api/live/liveQueryOptions';
import type { RecordQuery } from '@/api/live/recordQuery';
import { useLiveQueryStore } from '@/context/liveQueries';
import type { CollectionName } from '@/domain/collections';

const DISABLED_OPTIONS = { queryKey: ['disabled'] as unknown[], queryFn: skipToken } as const;

/** Joins a Firestore listener to React Query while the calling screen is focused. A null `query` does nothing. */
export const useLiveState = <Name extends CollectionName>(
    query: RecordQuery<Name> | null,
): LiveState<Name> | undefined => {
    const store = useLiveQueryStore();
    // Callers build a new query object on each render; its JSON changes only when its content does.
    const queryJson = JSON.stringify(query);

    useFocusEffect(
        useCallback(() => {
            const currentQuery = JSON.parse(queryJson) as RecordQuery<Name> | null;
            return currentQuery === null ? undefined : store.retain(currentQuery);
        }, [store, queryJson]),
    );

    return useQuery<LiveState<Name>, Error, LiveState<Name>, unknown[]>(
        query === null ? DISABLED_OPTIONS : getLiveQueryOptions(store, query),
    ).data;
};
