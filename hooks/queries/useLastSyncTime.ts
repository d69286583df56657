import { useQuery } from '@tanstack/react-query';

import { readCacheFile } from '@/api/deviceFiles';
import { getScopeKey } from '@/api/live/liveQueryOptions';
import { getLastSyncTimeFile } from '@/api/queries/lastSyncTime';
import { useLiveQueryStore } from '@/context/liveQueries';

export const useLastSyncTime = (): number | null => {
    const { deviceStorage, userId } = useLiveQueryStore();
    const { data } = useQuery({
        queryKey: [...getScopeKey(userId, null), 'lastSyncTime'],
        queryFn: () => readCacheFile(deviceStorage, getLastSyncTimeFile(userId)),
    });
    return data ?? null;
};
