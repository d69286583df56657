import { getMoodboardQuery } from '@/api/queries/moodboardQueries';
import { useCurrentWorkspace } from '@/context/workspace';

import type { LiveRecord, QueryResult } from '../live/types';
import { useLiveRecord } from '../live/useLiveRecord';

export const useMoodboardQuery = (moodboardId: string): QueryResult<LiveRecord<'moodboards'> | null> =>
    useLiveRecord(getMoodboardQuery(useCurrentWorkspace().workspaceId, moodboardId));
