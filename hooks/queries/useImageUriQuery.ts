import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getScopeKey } from '@/api/live/liveQueryOptions';
import { resolveImageUri } from '@/api/queries/resolveMediaUri';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';

/** Well inside a signed URL's lifetime. */
const URI_STALE_TIME_MS = 20 * 60_000;
const URI_RETENTION_MS = 10_000;

export const useImageUriQuery = (storageKey: string | null, { isEnabled = true } = {}): UseQueryResult<string> => {
    const services = useServices();
    const { userId, workspaceId } = useCurrentWorkspace();
    return useQuery({
        queryKey: [...getScopeKey(userId, workspaceId), 'imageUri', storageKey],
        queryFn: storageKey === null ? skipToken : () => resolveImageUri(services, { userId, workspaceId, storageKey }),
        enabled: isEnabled,
        staleTime: URI_STALE_TIME_MS,
        gcTime: URI_RETENTION_MS,
    });
};
