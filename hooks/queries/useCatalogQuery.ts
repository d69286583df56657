import { useQuery } from '@tanstack/react-query';

import { getLiveQueryOptions, getScopeKey } from '@/api/live/liveQueryOptions';
import { getCatalogQuery, getCatalogRevisionQuery } from '@/api/queries/catalogQueries';
import { useIsOffline } from '@/context/connection';
import { useLiveQueryStore } from '@/context/liveQueries';
import type { CatalogItem } from '@/domain/records/catalogItem';

import type { QueryResult } from '../live/types';
import { useLiveRecord } from '../live/useLiveRecord';
import { useRefresh } from '../live/useRefresh';
import { useCatalogSync } from './useCatalogSync';

/** The whole catalog in name order, from the device's copy. It has no listener: only an import changes it. */
export const useCatalogQuery = (): QueryResult<CatalogItem[]> & { isDownloading: boolean } => {
    const store = useLiveQueryStore();
    const isOffline = useIsOffline();
    const revisionError = useLiveRecord(getCatalogRevisionQuery()).error;
    const sync = useCatalogSync();
    const storedPage = useQuery(getLiveQueryOptions(store, getCatalogQuery())).data?.page;

    // The revision is current but the copy is missing, so its file was damaged.
    const repair = useQuery({
        queryKey: [...getScopeKey(store.userId, null), 'catalogRepair'],
        queryFn: () => store.download(getCatalogQuery()),
        enabled: sync.isSuccess && storedPage === null && !isOffline,
        gcTime: 0,
    });

    return {
        data: storedPage?.records,
        isDownloading: storedPage === null && !isOffline,
        error: revisionError ?? sync.error ?? repair.error,
        refresh: useRefresh(getCatalogQuery()),
    };
};
