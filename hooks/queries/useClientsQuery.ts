import { getClientsQuery } from '@/api/queries/clientQueries';
import { useCurrentWorkspace } from '@/context/workspace';

import type { LiveRecord, QueryResult } from '../live/types';
import { useLiveList } from '../live/useLiveList';

export const useClientsQuery = ({ isEnabled = true } = {}): QueryResult<LiveRecord<'clients'>[]> => {
    const { workspaceId } = useCurrentWorkspace();
    return useLiveList(isEnabled ? getClientsQuery(workspaceId) : null);
};
