import { updatePendingScan } from '@/api/pendingScans/pendingScanList';
import { useIsOffline } from '@/context/connection';
import { useLiveQueryStore } from '@/context/liveQueries';
import type { ScanDestination } from '@/domain/pendingScans/pendingScan';
import { showSuccessToast } from '@/util/toasts';

import { useDeviceMutation } from './useDeviceMutation';
import type { Mutation } from './useOnlineMutation';
import { useUploadPendingScan } from './useUploadPendingScan';

/** Saves a scan to a project on this device, and starts its upload when there is a connection. */
export const useSavePendingScan = (localId: string): Mutation<ScanDestination> => {
    const store = useLiveQueryStore();
    const isOffline = useIsOffline();
    const upload = useUploadPendingScan();
    return useDeviceMutation(async (destination) => {
        await updatePendingScan(store, localId, { destination, status: 'pending', uploadErrorCode: null });
        if (isOffline) showSuccessToast('Saved on this device');
        else upload.mutate(localId);
    });
};
