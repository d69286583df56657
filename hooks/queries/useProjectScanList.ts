import { useMemo } from 'react';

import type { PendingScan } from '@/domain/pendingScans/pendingScan';
import type { Scan } from '@/domain/records/scan';

import type { PagedResult } from '../live/types';
import { usePendingScansQuery } from './usePendingScansQuery';
import { useScansQuery } from './useScansQuery';

/** A project's scans on this device, followed by its synced ones. The first show even when the second cannot load. */
export const useProjectScanList = (projectId: string): PagedResult<PendingScan | Scan> => {
    const pendingScans = usePendingScansQuery(projectId).data;
    const syncedResult = useScansQuery(projectId);
    const syncedScans = syncedResult.data;

    const data = useMemo(() => {
        if (!pendingScans?.length) return syncedScans;
        // After a lost reply, a scan is in both lists until a retry confirms it.
        const otherScans = syncedScans?.filter(({ localId }) => !pendingScans.some(({ id }) => id === localId));
        return [...pendingScans, ...(otherScans ?? [])];
    }, [pendingScans, syncedScans]);
    return { ...syncedResult, data };
};
