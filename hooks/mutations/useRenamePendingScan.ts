import { updatePendingScan } from '@/api/pendingScans/pendingScanList';
import { useLiveQueryStore } from '@/context/liveQueries';

import { useDeviceMutation } from './useDeviceMutation';
import type { Mutation } from './useOnlineMutation';

export const useRenamePendingScan = (localId: string): Mutation<string> => {
    const store = useLiveQueryStore();
    return useDeviceMutation((name) => updatePendingScan(store, localId, { name }));
};
