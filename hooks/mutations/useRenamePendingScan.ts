import { useMutation } from '@tanstack/react-query';

import { updatePendingScan } from '@/api/pendingScans/pendingScanList';
import { useLiveQueryStore } from '@/context/liveQueries';
import { showErrorToast } from '@/util/toasts';

import type { Mutation } from './useOnlineMutation';

export const useRenamePendingScan = (localId: string): Mutation<string> => {
    const store = useLiveQueryStore();
    return useMutation({
        mutationFn: (name) => updatePendingScan(store, localId, { name }),
        onError: (error) => showErrorToast(error),
    });
};
