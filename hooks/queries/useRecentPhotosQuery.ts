import { getRecentPhotosQuery } from '@/api/queries/studioQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Asset } from '@/domain/records/asset';

import type { PagedResult } from '../live/types';
import { usePagedList } from '../live/usePagedList';

export const useRecentPhotosQuery = (): PagedResult<Asset> =>
    usePagedList(getRecentPhotosQuery(useCurrentWorkspace().workspaceId));
