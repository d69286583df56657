import { getVersionsQuery } from '@/api/queries/projectQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Version } from '@/domain/records/version';

import type { PagedResult } from '../live/types';
import { usePagedList } from '../live/usePagedList';

export const useVersionsQuery = (projectId: string): PagedResult<Version> =>
    usePagedList(getVersionsQuery({ workspaceId: useCurrentWorkspace().workspaceId, projectId }));
