import { useMutation } from '@tanstack/react-query';

import { updatePendingScan } from '@/api/pendingScans/pendingScanList';
import { useLiveQueryStore } from '@/context/liveQueries';
import type { Manifest } from '@/domain/pendingScans/pendingScan';
import { showErrorToast } from '@/util/toasts';

import type { Mutation } from './useOnlineMutation';

export const useUpdatePendingScan = (localId: string): Mutation<Partial<Manifest>> => {
    const store = useLiveQueryStore();
    return useMutation({
        mutationFn: (changes) => updatePendingScan(store, localId, changes),
        onError: (error) => showErrorToast(error),
    });
};
