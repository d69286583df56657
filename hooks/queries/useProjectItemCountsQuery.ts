import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callOperation } from '@/api/callOperation';
import { getScopeKey } from '@/api/live/liveQueryOptions';
import { useIsOffline } from '@/context/connection';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import { DomainError } from '@/domain/errors/DomainError';
import type { OperationOutput } from '@/domain/operations/operations';

export const useProjectItemCountsQuery = (projectId: string): UseQueryResult<OperationOutput<'countProjectItems'>> => {
    const services = useServices();
    const isOffline = useIsOffline();
    const { userId, workspaceId } = useCurrentWorkspace();
    return useQuery({
        queryKey: [...getScopeKey(userId, workspaceId), 'projectItemCounts', projectId, isOffline],
        queryFn: () => {
            if (isOffline) throw new DomainError('offline', 'countProjectItems requested while offline');
            return callOperation(services, 'countProjectItems', { workspaceId, projectId });
        },
        retry: false,
        gcTime: 0,
    });
};
