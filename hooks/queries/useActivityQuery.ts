import { getActivityQuery } from '@/api/queries/activityQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { ActivityEvent } from '@/domain/records/activityEvent';

import type { PagedResult } from '../live/types';
import { usePagedList } from '../live/usePagedList';

export const useActivityQuery = (): PagedResult<ActivityEvent> =>
    usePagedList(getActivityQuery(useCurrentWorkspace().workspaceId));
