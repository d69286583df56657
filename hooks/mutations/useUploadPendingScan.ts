import { uploadPendingScan } from '@/api/pendingScans/uploadPendingScan';
import { useLiveQueryStore } from '@/context/liveQueries';
import { useServices } from '@/context/services';
import { showSuccessToast } from '@/util/toasts';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

/** Takes a `localId`. The upload goes on after the calling screen closes. */
export const useUploadPendingScan = (): Mutation<string, string | null> => {
    const services = useServices();
    const store = useLiveQueryStore();
    return useOnlineMutation(async (localId) => {
        const scanId = await uploadPendingScan(services, store, localId);
        if (scanId !== null) showSuccessToast('Scan uploaded');
        return scanId;
    });
};
