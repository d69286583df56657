import { getProjectsQuery } from '@/api/queries/projectQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { ProjectStatus } from '@/domain/records/project';

import type { LiveRecord, PagedResult } from '../live/types';
import { usePagedList } from '../live/usePagedList';

export const useProjectsQuery = (status: ProjectStatus | 'all'): PagedResult<LiveRecord<'projects'>> =>
    usePagedList(getProjectsQuery(useCurrentWorkspace().workspaceId, status));
