import { STAGES } from '@/domain/clients/stages';
import type { CollectionName } from '@/domain/collections';
import { hasPermission, isDeviceAllowed, type Actor } from '@/domain/permissions';
import type { Membership } from '@/domain/records/membership';

import type { LiveQueryStore } from '../live/createLiveQueryStore';
import { getLiveQueryOptions, type LiveState } from '../live/liveQueryOptions';
import { FIRST_PAGE_SIZE, type RecordQuery } from '../live/recordQuery';
import { getCreditBalanceQuery } from '../queries/accountQueries';
import { getActivityQuery } from '../queries/activityQueries';
import { getStageOpportunitiesQuery } from '../queries/clientQueries';
import { getJobsQuery } from '../queries/jobQueries';
import { getMoodboardsQuery } from '../queries/moodboardQueries';
import { getProjectsQuery } from '../queries/projectQueries';
import { getRecentPhotosQuery } from '../queries/studioQueries';
import { getMembersQuery, getWorkspaceQuery } from '../queries/workspaceQueries';

type PrefetchScope = Actor & { workspaceId: string; memberships: Membership[] };

/** Stores the first page of each tab that `scope` shows, skipping a list that an open screen has loaded already. */
export const prefetchTabs = async (store: LiveQueryStore, scope: PrefetchScope): Promise<void> => {
    const { userId, workspaceId, deviceClass, memberships } = scope;
    const prefetchQuery = async <Name extends CollectionName>(query: RecordQuery<Name>): Promise<void> => {
        const state = store.queryClient.getQueryData<LiveState<Name>>(getLiveQueryOptions(store, query).queryKey);
        if (!state?.isConfirmed) await store.download({ ...query, limit: FIRST_PAGE_SIZE });
    };

    await Promise.all([
        ...(['active', 'archived', 'all'] as const).map((status) =>
            prefetchQuery(getProjectsQuery(workspaceId, status)),
        ),
        prefetchQuery(getMoodboardsQuery(workspaceId)),
        prefetchQuery(getActivityQuery(workspaceId)),
        prefetchQuery(getJobsQuery(workspaceId)),
        prefetchQuery(getCreditBalanceQuery(userId)),
        store.load(getMembersQuery(workspaceId)),
        ...memberships.map((membership) => store.load(getWorkspaceQuery(membership.workspaceId))),
        hasPermission(scope, 'editContent') && prefetchQuery(getRecentPhotosQuery(workspaceId)),
        isDeviceAllowed(deviceClass, 'editContent') &&
            Promise.all(STAGES.map((stage) => prefetchQuery(getStageOpportunitiesQuery(workspaceId, stage)))),
    ]);
};
