import { getWorkspaceQuery } from '@/api/queries/workspaceQueries';

import type { LiveRecord, QueryResult } from '../live/types';
import { useLiveRecord } from '../live/useLiveRecord';

export const useWorkspaceQuery = (workspaceId: string): QueryResult<LiveRecord<'workspaces'> | null> =>
    useLiveRecord(getWorkspaceQuery(workspaceId));
