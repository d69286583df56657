import { getJobsQuery } from '@/api/queries/jobQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { GenerationJob } from '@/domain/records/generationJob';

import type { PagedResult } from '../live/types';
import { usePagedList } from '../live/usePagedList';

export const useJobsQuery = (): PagedResult<GenerationJob> =>
    usePagedList(getJobsQuery(useCurrentWorkspace().workspaceId));
