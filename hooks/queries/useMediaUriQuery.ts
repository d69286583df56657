import { useQuery } from '@tanstack/react-query';

import { getScopeKey } from '@/api/live/liveQueryOptions';
import { resolveMediaUri } from '@/api/queries/resolveMediaUri';
import { useIsOffline } from '@/context/connection';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';

import type { QueryResult } from '../live/types';

/** Where to play or read a stored file from. A signed URL expires, so it is not kept after its screen closes. */
export const useMediaUriQuery = (storageKey: string): QueryResult<string> => {
    const services = useServices();
    const { userId, workspaceId } = useCurrentWorkspace();
    const isOffline = useIsOffline();
    const { data, error, refetch } = useQuery({
        queryKey: [...getScopeKey(userId, workspaceId), 'mediaUri', storageKey],
        queryFn: () => resolveMediaUri(services, { userId, workspaceId, storageKey }),
        // Offline, a failed lookup waits, and runs again when this turns true.
        enabled: ({ state }) => !isOffline || state.error === null,
        staleTime: Infinity,
        gcTime: 0,
    });
    return { data, error, refresh: async () => void (await refetch()) };
};
