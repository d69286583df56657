import { getMoodboardsQuery } from '@/api/queries/moodboardQueries';
import { useCurrentWorkspace } from '@/context/workspace';

import type { LiveRecord, PagedResult } from '../live/types';
import { usePagedList } from '../live/usePagedList';

export const useMoodboardsQuery = (): PagedResult<LiveRecord<'moodboards'>> =>
    usePagedList(getMoodboardsQuery(useCurrentWorkspace().workspaceId));
