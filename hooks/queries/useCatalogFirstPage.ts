import { useQuery } from '@tanstack/react-query';

import { fetchRecords } from '@/api/live/firestoreRecords';
import { getScopeKey } from '@/api/live/liveQueryOptions';
import { FIRST_PAGE_SIZE } from '@/api/live/recordQuery';
import { getCatalogQuery } from '@/api/queries/catalogQueries';
import { useIsOffline } from '@/context/connection';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import type { CatalogItem } from '@/domain/records/catalogItem';

/** The first items, to show while a device downloads the whole catalog for the first time. */
export const useCatalogFirstPage = ({ isEnabled }: { isEnabled: boolean }): CatalogItem[] | undefined => {
    const { firestore } = useServices().firebase;
    const { userId } = useCurrentWorkspace();
    const isOffline = useIsOffline();
    return useQuery({
        queryKey: [...getScopeKey(userId, null), 'catalogFirstPage'],
        queryFn: () => fetchRecords(firestore, { ...getCatalogQuery(), limit: FIRST_PAGE_SIZE }),
        enabled: isEnabled && !isOffline,
    }).data?.records;
};
