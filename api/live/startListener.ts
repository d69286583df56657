import type { Firestore } from 'firebase/firestore';

import type { CollectionName } from '@/domain/collections';

import { writeCacheFile } from '../deviceFiles';
import { subscribeToRecords } from './firestoreRecords';
import { getLiveQueryOptions, type LiveQueryScope, type LiveState } from './liveQueryOptions';
import { mergePages, mergeSavingRecords } from './mergePages';
import { getQueryFile } from './queryFile';
import type { RecordQuery } from './recordQuery';

/** Copies the snapshots of `query` into React Query, and the confirmed ones into its file. Returns the stop function. */
export const startListener = <Name extends CollectionName>(
    scope: LiveQueryScope & { firestore: Firestore },
    query: RecordQuery<Name>,
): (() => void) => {
    const { queryClient, deviceStorage, userId, firestore } = scope;
    const options = getLiveQueryOptions(scope, query);
    let isStopped = false;

    // Waits for the device file, which must never overwrite a newer snapshot. Rejects only if the entry was removed.
    const fileLoad = queryClient.ensureQueryData(options).catch(() => null);
    const updateState = async (update: (state: LiveState<Name>) => LiveState<Name>): Promise<void> => {
        await fileLoad;
        if (!isStopped) queryClient.setQueryData<LiveState<Name>>(options.queryKey, (state) => state && update(state));
    };

    void updateState((state) => (state.error === null ? state : { ...state, error: null }));
    const unsubscribe = subscribeToRecords(firestore, query, {
        onPage: (serverPage, { fromCache, hasPendingWrites }) =>
            updateState((state) => {
                // Offline, Firestore answers from its memory cache, which is reliable only about this device's writes.
                if (fromCache && hasPendingWrites && state.page !== null) {
                    return { ...state, page: mergeSavingRecords(serverPage, state.page), isConfirmed: false };
                }
                if (fromCache) return state.isConfirmed ? { ...state, isConfirmed: false } : state;

                const page = mergePages(query, serverPage, state.page);
                if (!hasPendingWrites) void writeCacheFile(deviceStorage, getQueryFile(userId, query), page);
                return { page, isConfirmed: true, error: null };
            }),
        onError: (error) => updateState((state) => ({ ...state, isConfirmed: false, error })),
    });

    return () => {
        isStopped = true;
        unsubscribe();
    };
};
