import { getScanQuery } from '@/api/queries/scanQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Scan } from '@/domain/records/scan';

import type { QueryResult } from '../live/types';
import { useLiveRecord } from '../live/useLiveRecord';

export const useScanQuery = (scanId: string | null): QueryResult<Scan | null> => {
    const { workspaceId } = useCurrentWorkspace();
    return useLiveRecord(scanId === null ? null : getScanQuery(workspaceId, scanId));
};
