import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getScopeKey } from '@/api/live/liveQueryOptions';
import { fetchStageTotals, getStageOpportunitiesQuery } from '@/api/queries/clientQueries';
import { useIsOffline } from '@/context/connection';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import { sumOpportunities, type StageTotals } from '@/domain/clients/stages';
import type { Stage } from '@/domain/records/opportunity';

import type { LiveRecord, PagedResult } from '../live/types';
import { usePagedList } from '../live/usePagedList';

type StageResult = PagedResult<LiveRecord<'opportunities'>> & { totals: StageTotals | undefined };

/** One column of the board. The server adds up a column that is longer than the loaded page. */
export const useStageQuery = (stage: Stage): StageResult => {
    const services = useServices();
    const { userId, workspaceId } = useCurrentWorkspace();
    const isOffline = useIsOffline();
    const result = usePagedList(getStageOpportunitiesQuery(workspaceId, stage));
    const pageRevision = result.data?.map(({ updatedAt }) => updatedAt).join();

    const serverTotals = useQuery({
        queryKey: [...getScopeKey(userId, workspaceId), 'stageTotals', stage, pageRevision],
        queryFn: () => fetchStageTotals(services, { workspaceId, stage }),
        enabled: result.hasMore && !isOffline,
        placeholderData: keepPreviousData,
        gcTime: 0,
    }).data;
    return { ...result, totals: result.hasMore ? serverTotals : result.data && sumOpportunities(result.data) };
};
