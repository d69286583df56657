import { getProjectQuery } from '@/api/queries/projectQueries';
import { useCurrentWorkspace } from '@/context/workspace';

import type { LiveRecord, QueryResult } from '../live/types';
import { useLiveRecord } from '../live/useLiveRecord';

export const useProjectQuery = (projectId: string | null): QueryResult<LiveRecord<'projects'> | null> => {
    const { workspaceId } = useCurrentWorkspace();
    return useLiveRecord(projectId === null ? null : getProjectQuery({ workspaceId, projectId }));
};
