import { getActiveJobsQuery } from '@/api/queries/jobQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { GenerationJob } from '@/domain/records/generationJob';

import type { QueryResult } from '../live/types';
import { useLiveList } from '../live/useLiveList';

/** The user's own queued and running jobs in the open workspace. */
export const useActiveJobsQuery = (): QueryResult<GenerationJob[]> => {
    const { workspaceId, userId } = useCurrentWorkspace();
    return useLiveList(getActiveJobsQuery(workspaceId, userId));
};
