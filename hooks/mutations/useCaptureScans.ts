import { useMutation } from '@tanstack/react-query';

import { captureScans } from '@/api/pendingScans/captureScans';
import { useLiveQueryStore } from '@/context/liveQueries';
import type { PendingScan, ScanDestination } from '@/domain/pendingScans/pendingScan';
import type { RoomScanner } from '@/services/types';

import type { Mutation } from './useOnlineMutation';

/** Needs no connection. The caller shows `error`. */
export const useCaptureScans = (roomScanner: RoomScanner): Mutation<ScanDestination, PendingScan[]> => {
    const store = useLiveQueryStore();
    return useMutation({ mutationFn: (destination) => captureScans(store, { roomScanner, destination }) });
};
