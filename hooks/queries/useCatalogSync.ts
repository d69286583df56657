import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { syncCatalog } from '@/api/actions/syncCatalog';
import { getScopeKey } from '@/api/live/liveQueryOptions';
import { getCatalogRevisionQuery } from '@/api/queries/catalogQueries';
import { useIsOffline } from '@/context/connection';
import { useLiveQueryStore } from '@/context/liveQueries';

import { useLiveRecord } from '../live/useLiveRecord';

/** Keeps the device's copy of the catalog at the latest import. It costs one read while nothing has changed. */
export const useCatalogSync = (): UseQueryResult<null> => {
    const store = useLiveQueryStore();
    const isOffline = useIsOffline();
    const revisionRecord = useLiveRecord(getCatalogRevisionQuery()).data;
    const revision = revisionRecord?.revision ?? 'never-imported';

    return useQuery({
        queryKey: [...getScopeKey(store.userId, null), 'catalogSync', revision],
        queryFn: () => syncCatalog(store, revision),
        enabled: revisionRecord !== undefined && !isOffline,
        staleTime: Infinity,
    });
};
