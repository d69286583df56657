import { getShopLookResultsQuery } from '@/api/queries/shopLookQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { ShopLookResult } from '@/domain/records/shopLookResult';

import type { PagedResult } from '../live/types';
import { usePagedList } from '../live/usePagedList';

export const useShopLookResultsQuery = (projectId: string | null): PagedResult<ShopLookResult> =>
    usePagedList(getShopLookResultsQuery(useCurrentWorkspace().workspaceId, projectId));
