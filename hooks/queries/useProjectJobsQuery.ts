import { getProjectJobsQuery } from '@/api/queries/jobQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { GenerationJob } from '@/domain/records/generationJob';

import type { PagedResult } from '../live/types';
import { usePagedList } from '../live/usePagedList';

export const useProjectJobsQuery = (projectId: string): PagedResult<GenerationJob> =>
    usePagedList(getProjectJobsQuery({ workspaceId: useCurrentWorkspace().workspaceId, projectId }));
