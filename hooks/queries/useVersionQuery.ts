import { getVersionQuery } from '@/api/queries/projectQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Version } from '@/domain/records/version';

import type { QueryResult } from '../live/types';
import { useLiveRecord } from '../live/useLiveRecord';

export const useVersionQuery = (versionId: string | null): QueryResult<Version | null> => {
    const { workspaceId } = useCurrentWorkspace();
    return useLiveRecord(versionId === null ? null : getVersionQuery(workspaceId, versionId));
};
