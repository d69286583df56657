import { useEffect } from 'react';

import { skipToken, useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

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
    const navigation = useNavigation();
    // Callers build a new query object on each render; its JSON changes only when its content does.
    const queryJson = JSON.stringify(query);

    // Not `useFocusEffect`, which sets state on mount and so renders every screen twice before its first frame.
    useEffect(() => {
        const currentQuery = JSON.parse(queryJson) as RecordQuery<Name> | null;
        if (currentQuery === null) return;

        let release: (() => void) | null = null;
        const retainQuery = (): void => {
            release ??= store.retain(currentQuery);
        };
        const releaseQuery = (): void => {
            release?.();
            release = null;
        };

        if (navigation.isFocused()) retainQuery();
        const removeFocusListener = navigation.addListener('focus', retainQuery);
        const removeBlurListener = navigation.addListener('blur', releaseQuery);
        return () => {
            removeFocusListener();
            removeBlurListener();
            releaseQuery();
        };
    }, [store, navigation, queryJson]);

    return useQuery<LiveState<Name>, Error, LiveState<Name>, unknown[]>(
        query === null ? DISABLED_OPTIONS : getLiveQueryOptions(store, query),
    ).data;
};
