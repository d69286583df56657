import { getAllProjectsQuery } from '@/api/queries/projectQueries';
import { useCurrentWorkspace } from '@/context/workspace';

import type { LiveRecord, QueryResult } from '../live/types';
import { useLiveList } from '../live/useLiveList';

/** Reads every project in the workspace, so enable it only for search and pickers. */
export const useAllProjectsQuery = ({ isEnabled = true } = {}): QueryResult<LiveRecord<'projects'>[]> => {
    const { workspaceId } = useCurrentWorkspace();
    return useLiveList(isEnabled ? getAllProjectsQuery(workspaceId) : null);
};
