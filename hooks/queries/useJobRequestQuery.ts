import { getJobRequestQuery } from '@/api/queries/jobQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { JobRequest } from '@/domain/records/jobRequest';

import type { QueryResult } from '../live/types';
import { useLiveRecord } from '../live/useLiveRecord';

/** The marks and references behind an image job. `requestId` is the job's. */
export const useJobRequestQuery = (requestId: string | null): QueryResult<JobRequest | null> => {
    const { workspaceId } = useCurrentWorkspace();
    return useLiveRecord(requestId === null ? null : getJobRequestQuery(workspaceId, requestId));
};
