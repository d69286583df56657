import { useMemo } from 'react';

import { useQuery } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';

import { getPendingScansOptions } from '@/api/pendingScans/pendingScanList';
import { useLiveQueryStore } from '@/context/liveQueries';
import type { PendingScan } from '@/domain/pendingScans/pendingScan';

import type { QueryResult } from '../live/types';

/** The signed-in user's scans on this device, newest first: those for `projectId`, or those of every workspace. */
export const usePendingScansQuery = (projectId?: string): QueryResult<PendingScan[]> => {
    const { data: allScans, error, refetch } = useQuery(getPendingScansOptions(useLiveQueryStore()));
    const data = useMemo(() => {
        const scans = allScans?.filter((scan) => projectId === undefined || scan.destination?.projectId === projectId);
        return scans && orderBy(scans, ['capturedAt'], ['desc']);
    }, [allScans, projectId]);

    // A loaded list is always current, and reloading it would drop the progress of running uploads.
    const refresh = async (): Promise<void> => {
        if (error !== null) await refetch();
    };
    return { data, error, refresh };
};
