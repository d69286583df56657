import type { Firestore } from 'firebase/firestore';

import type { CollectionName } from '@/domain/collections';

import { writeDeviceFile } from '../deviceFiles';
import { fetchRecords } from './firestoreRecords';
import {
    getLiveQueryOptions,
    getReleaseDelay,
    getScopeKey,
    type LiveQueryScope,
    type LiveState,
} from './liveQueryOptions';
import { mergePages } from './mergePages';
import { getQueryFile } from './queryFile';
import type { LiveRecord, RecordQuery } from './recordQuery';
import { startListener } from './startListener';

type Listener = {
    workspaceId: string | null;
    subscriberCount: number;
    releaseTimer?: ReturnType<typeof setTimeout>;
    start: () => () => void;
    stop: () => void;
};

export type LiveQueryStore = LiveQueryScope & {
    /** Keeps one listener running for all subscribers of `query`. Returns the release function. */
    retain<Name extends CollectionName>(query: RecordQuery<Name>): () => void;
    /** Reads `query` from the server into memory and its device file. */
    download<Name extends CollectionName>(query: RecordQuery<Name>): Promise<LiveRecord<Name>[]>;
    /** Like `download`, but the device's copy is enough when there is one. */
    load<Name extends CollectionName>(query: RecordQuery<Name>): Promise<LiveRecord<Name>[]>;
    /** Freezes every result until `restartListeners`. */
    pauseListeners(): void;
    /** Restarts every listener, including one that an error ended. */
    restartListeners(): void;
    /** Starts the listeners that an error ended, without reading the other results again. */
    restartFailedListeners(): void;
    /** Stops a workspace's listeners and drops its results from memory. */
    evictWorkspace(workspaceId: string): void;
    stopListeners(): void;
};

/** One store serves one signed-in user. */
export const createLiveQueryStore = (scope: LiveQueryScope & { firestore: Firestore }): LiveQueryStore => {
    const { queryClient, deviceStorage, userId, firestore } = scope;
    const listeners = new Map<string, Listener>();

    const removeListener = (listener: Listener, listenerKey: string): void => {
        clearTimeout(listener.releaseTimer);
        listener.stop();
        listeners.delete(listenerKey);
    };

    const retain = <Name extends CollectionName>(query: RecordQuery<Name>): (() => void) => {
        const listenerKey = JSON.stringify(query);
        const start = (): (() => void) => startListener(scope, query);
        const { workspaceId } = query;
        const listener = listeners.get(listenerKey) ?? { workspaceId, subscriberCount: 0, start, stop: start() };
        listeners.set(listenerKey, listener);
        clearTimeout(listener.releaseTimer);
        listener.subscriberCount += 1;

        return () => {
            listener.subscriberCount -= 1;
            if (listener.subscriberCount > 0 || listeners.get(listenerKey) !== listener) return;
            listener.releaseTimer = setTimeout(() => removeListener(listener, listenerKey), getReleaseDelay(query));
        };
    };

    const download = async <Name extends CollectionName>(query: RecordQuery<Name>): Promise<LiveRecord<Name>[]> => {
        const options = getLiveQueryOptions(scope, query);
        const serverPage = await fetchRecords(firestore, query);
        const state = await queryClient.ensureQueryData(options);
        const page = mergePages(query, serverPage, state.page);
        queryClient.setQueryData<LiveState<Name>>(options.queryKey, { ...state, page, error: null });
        if (!page.records.some(({ isSaving }) => isSaving)) {
            await writeDeviceFile(deviceStorage, getQueryFile(userId, query), page);
        }
        return serverPage.records;
    };

    return {
        queryClient,
        deviceStorage,
        userId,
        retain,
        download,
        load: async (query) =>
            (await queryClient.ensureQueryData(getLiveQueryOptions(scope, query))).page?.records ?? download(query),
        pauseListeners: () => listeners.forEach((listener) => listener.stop()),
        restartListeners: () =>
            listeners.forEach((listener) => {
                listener.stop();
                listener.stop = listener.start();
            }),
        restartFailedListeners: () =>
            listeners.forEach((listener) => {
                // Firestore gives the new listener the target and the result of the previous one, if it still runs.
                const stopPrevious = listener.stop;
                listener.stop = listener.start();
                stopPrevious();
            }),
        evictWorkspace: (workspaceId) => {
            listeners.forEach((listener, listenerKey) => {
                if (listener.workspaceId === workspaceId) removeListener(listener, listenerKey);
            });
            queryClient.removeQueries({ queryKey: getScopeKey(userId, workspaceId) });
        },
        stopListeners: () => listeners.forEach(removeListener),
    };
};
