import { useQuery } from '@tanstack/react-query';

import { prefetchTabs } from '@/api/actions/prefetchTabs';
import { getScopeKey } from '@/api/live/liveQueryOptions';
import { useIsOffline } from '@/context/connection';
import { useLiveQueryStore } from '@/context/liveQueries';
import { useCurrentWorkspace } from '@/context/workspace';

/** Runs once each time a workspace opens. After a failure, it runs again when the connection returns. */
export const useTabPrefetch = (): void => {
    const store = useLiveQueryStore();
    const workspace = useCurrentWorkspace();
    useQuery({
        queryKey: [...getScopeKey(workspace.userId, workspace.workspaceId), 'tabPrefetch'],
        queryFn: () => prefetchTabs(store, workspace).then(() => null),
        enabled: !useIsOffline(),
        staleTime: Infinity,
        gcTime: 0,
    });
};
