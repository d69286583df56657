import { getRequestJobsQuery } from '@/api/queries/studioQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { GenerationJob } from '@/domain/records/generationJob';

import type { QueryResult } from '../live/types';
import { useLiveList } from '../live/useLiveList';

/** The variants of one request, and their retries. */
export const useRequestJobsQuery = (requestId: string): QueryResult<GenerationJob[]> =>
    useLiveList(getRequestJobsQuery(useCurrentWorkspace().workspaceId, requestId));
