import { removePendingScan } from '@/api/pendingScans/pendingScanList';
import { useLiveQueryStore } from '@/context/liveQueries';

import { useDeviceMutation } from './useDeviceMutation';
import type { Mutation } from './useOnlineMutation';

export const useDiscardPendingScan = (localId: string): Mutation => {
    const store = useLiveQueryStore();
    return useDeviceMutation(() => removePendingScan(store, localId));
};
