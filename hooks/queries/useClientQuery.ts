import { getClientQuery } from '@/api/queries/clientQueries';
import { useCurrentWorkspace } from '@/context/workspace';

import type { LiveRecord, QueryResult } from '../live/types';
import { useLiveRecord } from '../live/useLiveRecord';

export const useClientQuery = (clientId: string): QueryResult<LiveRecord<'clients'> | null> =>
    useLiveRecord(getClientQuery(useCurrentWorkspace().workspaceId, clientId));
