import { getClientProjectsQuery } from '@/api/queries/clientQueries';
import { useCurrentWorkspace } from '@/context/workspace';

import type { LiveRecord, PagedResult } from '../live/types';
import { usePagedList } from '../live/usePagedList';

export const useClientProjectsQuery = (clientId: string): PagedResult<LiveRecord<'projects'>> =>
    usePagedList(getClientProjectsQuery(useCurrentWorkspace().workspaceId, clientId));
