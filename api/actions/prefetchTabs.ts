import type { CollectionName } from '@/domain/collections';
import { STAGES } from '@/domain/clients/stages';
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
    const prefetch = async <Name extends CollectionName>(query: RecordQuery<Name>): Promise<void> => {
        const state = store.queryClient.getQueryData<LiveState<Name>>(getLiveQueryOptions(store, query).queryKey);
        if (!state?.isConfirmed) await store.download({ ...query, limit: FIRST_PAGE_SIZE });
    };

    await Promise.all([
        ...(['active', 'archived', 'all'] as const).map((status) => prefetch(getProjectsQuery(workspaceId, status))),
        prefetch(getMoodboardsQuery(workspaceId)),
        prefetch(getActivityQuery(workspaceId)),
        prefetch(getJobsQuery(workspaceId)),
        prefetch(getCreditBalanceQuery(userId)),
        store.load(getMembersQuery(workspaceId)),
        ...memberships.map((membership) => store.load(getWorkspaceQuery(membership.workspaceId))),
        hasPermission(scope, 'editContent') && prefetch(getRecentPhotosQuery(workspaceId)),
        isDeviceAllowed(deviceClass, 'editContent') &&
            Promise.all(STAGES.map((stage) => prefetch(getStageOpportunitiesQuery(workspaceId, stage)))),
    ]);
};
