import { getAssetsQuery } from '@/api/queries/projectQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Asset, AssetKind } from '@/domain/records/asset';

import type { PagedResult } from '../live/types';
import { usePagedList } from '../live/usePagedList';

export const useAssetsQuery = (projectId: string, kind: AssetKind): PagedResult<Asset> =>
    usePagedList(getAssetsQuery({ workspaceId: useCurrentWorkspace().workspaceId, projectId }, kind));
