import { queryOptions, type QueryClient, type UnusedSkipTokenOptions } from '@tanstack/react-query';

import type { CollectionName } from '@/domain/collections';
import type { DomainError } from '@/domain/errors/DomainError';
import type { DeviceStorage } from '@/services/types';

import { readCacheFile } from '../deviceFiles';
import { getQueryFile } from './queryFile';
import { getQueryName, type RecordPage, type RecordQuery } from './recordQuery';

/** A listener outlives its last screen by this long, so that going back and forth does not read the list again. */
const RELEASE_DELAY_MS = 5000;
/** Restarting the listener of a search list reads the whole collection again. */
const SEARCH_LIST_RELEASE_DELAY_MS = 60 * 60_000;
/** How long a result outlives its listener in memory. Its file reloads it after that. */
const MEMORY_RETENTION_MS = 10_000;

export type LiveState<Name extends CollectionName> = {
    /** Null until the device file or the server has supplied one. */
    page: RecordPage<Name> | null;
    /** True while a connected listener has confirmed `page`. */
    isConfirmed: boolean;
    error: DomainError | null;
};

export type LiveQueryScope = { queryClient: QueryClient; deviceStorage: DeviceStorage; userId: string };

/** Every React Query key starts with this prefix, so one user's or one workspace's entries can be removed together. */
export const getScopeKey = (userId: string, workspaceId: string | null): unknown[] => [userId, workspaceId];

export const getReleaseDelay = <Name extends CollectionName>(query: RecordQuery<Name>): number =>
    'isSearchList' in query && query.isSearchList ? SEARCH_LIST_RELEASE_DELAY_MS : RELEASE_DELAY_MS;

/** The query function loads the device file. Listeners then write server results into the same entry. */
export const getLiveQueryOptions = <Name extends CollectionName>(
    { deviceStorage, userId }: LiveQueryScope,
    query: RecordQuery<Name>,
): UnusedSkipTokenOptions<LiveState<Name>, Error, LiveState<Name>, unknown[]> =>
    queryOptions({
        queryKey: [...getScopeKey(userId, query.workspaceId), 'live', query.collectionName, getQueryName(query)],
        queryFn: async (): Promise<LiveState<Name>> => ({
            page: await readCacheFile(deviceStorage, getQueryFile(userId, query)),
            isConfirmed: false,
            error: null,
        }),
        staleTime: 'static',
        gcTime: getReleaseDelay(query) + MEMORY_RETENTION_MS,
        structuralSharing: false,
    });
