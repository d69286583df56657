import { getScansQuery } from '@/api/queries/scanQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Scan } from '@/domain/records/scan';

import type { PagedResult } from '../live/types';
import { usePagedList } from '../live/usePagedList';

export const useScansQuery = (projectId: string): PagedResult<Scan> =>
    usePagedList(getScansQuery({ workspaceId: useCurrentWorkspace().workspaceId, projectId }));
