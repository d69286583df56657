import { useMutation } from '@tanstack/react-query';

import { removePendingScan } from '@/api/pendingScans/pendingScanList';
import { useLiveQueryStore } from '@/context/liveQueries';
import { showErrorToast } from '@/util/toasts';

import type { Mutation } from './useOnlineMutation';

export const useDiscardPendingScan = (localId: string): Mutation => {
    const store = useLiveQueryStore();
    return useMutation({
        mutationFn: () => removePendingScan(store, localId),
        onError: (error) => showErrorToast(error),
    });
};
