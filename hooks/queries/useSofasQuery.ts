import { getSofasQuery } from '@/api/queries/sofaQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { SofaConfig } from '@/domain/records/sofaConfig';

import type { PagedResult } from '../live/types';
import { usePagedList } from '../live/usePagedList';

export const useSofasQuery = (projectId: string): PagedResult<SofaConfig> =>
    usePagedList(getSofasQuery({ workspaceId: useCurrentWorkspace().workspaceId, projectId }));
