import { queryOptions, type QueryClient, type UnusedSkipTokenOptions } from '@tanstack/react-query';

import type { CollectionName } from '@/domain/collections';
import type { DomainError } from '@/domain/errors/DomainError';
import type { DeviceStorage } from '@/services/types';

import { readCacheFile } from '../deviceFiles';
import { getQueryFile } from './queryFile';
import { getQueryName, type RecordPage, type RecordQuery } from './recordQuery';

/** How long a result stays in memory after its last screen closes. Its file reloads it after that. */
const MEMORY_RETENTION_MS = 15_000;

export type LiveState<Name extends CollectionName> = {
    /** Null until the device file or the server has supplied one. */
    page: RecordPage<Name> | null;
    /** True while a connected listener vouches for `page`. */
    isConfirmed: boolean;
    error: DomainError | null;
};

export type LiveQueryScope = { queryClient: QueryClient; deviceStorage: DeviceStorage; userId: string };

/** Every React Query key starts with this prefix, so one user's or one workspace's entries can be removed together. */
export const getScopeKey = (userId: string, workspaceId: string | null): unknown[] => [userId, workspaceId];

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
        gcTime: MEMORY_RETENTION_MS,
        structuralSharing: false,
    });
