import { useQuery } from '@tanstack/react-query';

import { getScopeKey } from '@/api/live/liveQueryOptions';
import { useLiveQueryStore } from '@/context/liveQueries';
import { getModelFileName, getPendingScanPath } from '@/domain/pendingScans/files';
import type { LocalFile } from '@/services/types';

/** A pending scan's USDZ: undefined while it loads, and null when there is none to read. */
export const usePendingModelQuery = (localId: string): LocalFile | null | undefined => {
    const { deviceStorage, userId } = useLiveQueryStore();
    const { data, isError } = useQuery({
        queryKey: [...getScopeKey(userId, null), 'pendingModel', localId],
        queryFn: () => deviceStorage.getFile(getPendingScanPath({ userId, localId }, getModelFileName())),
        gcTime: 0,
    });
    return isError ? null : data;
};
