import { getClientOpportunitiesQuery } from '@/api/queries/clientQueries';
import { useCurrentWorkspace } from '@/context/workspace';

import type { LiveRecord, PagedResult } from '../live/types';
import { usePagedList } from '../live/usePagedList';

export const useClientOpportunitiesQuery = (clientId: string): PagedResult<LiveRecord<'opportunities'>> =>
    usePagedList(getClientOpportunitiesQuery(useCurrentWorkspace().workspaceId, clientId));
