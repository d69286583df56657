import { getJobQuery } from '@/api/queries/jobQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { GenerationJob } from '@/domain/records/generationJob';

import type { QueryResult } from '../live/types';
import { useLiveRecord } from '../live/useLiveRecord';

export const useJobQuery = (jobId: string | null): QueryResult<GenerationJob | null> => {
    const { workspaceId } = useCurrentWorkspace();
    return useLiveRecord(jobId === null ? null : getJobQuery(workspaceId, jobId));
};
