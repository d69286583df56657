import { getClientsQuery } from '@/api/queries/clientQueries';
import { useCurrentWorkspace } from '@/context/workspace';

import type { LiveRecord, QueryResult } from '../live/types';
import { useLiveList } from '../live/useLiveList';

export const useClientsQuery = (): QueryResult<LiveRecord<'clients'>[]> =>
    useLiveList(getClientsQuery(useCurrentWorkspace().workspaceId));
