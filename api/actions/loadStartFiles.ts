import type { CollectionName } from '@/domain/collections';

import { getLiveQueryOptions, type LiveQueryScope, type LiveState } from '../live/liveQueryOptions';
import type { RecordQuery } from '../live/recordQuery';
import { getCreditBalanceQuery, getOwnMembershipsQuery, getProfileQuery } from '../queries/accountQueries';
import { getProjectsQuery } from '../queries/projectQueries';
import { getWorkspaceQuery } from '../queries/workspaceQueries';

/**
 * Reads the files behind the first screen into memory, so that it renders once and complete. Otherwise each file is
 * requested only after the one before it has rendered, with a loading state in between. The clients are left
 * out, because their file grows with the workspace.
 */
export const loadStartFiles = async (scope: LiveQueryScope): Promise<void> => {
    const { queryClient, userId } = scope;
    const loadFile = <Name extends CollectionName>(query: RecordQuery<Name>): Promise<LiveState<Name>> =>
        queryClient.ensureQueryData(getLiveQueryOptions(scope, query));

    const [profileState] = await Promise.all([
        loadFile(getProfileQuery(userId)),
        loadFile(getOwnMembershipsQuery(userId)),
        loadFile(getCreditBalanceQuery(userId)),
    ]);
    const workspaceId = profileState.page?.records[0]?.lastWorkspaceId;
    if (workspaceId === undefined) return;

    await Promise.all([loadFile(getWorkspaceQuery(workspaceId)), loadFile(getProjectsQuery(workspaceId, 'active'))]);
};
