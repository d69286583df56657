import { getAssetQuery } from '@/api/queries/projectQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Asset } from '@/domain/records/asset';

import type { QueryResult } from '../live/types';
import { useLiveRecord } from '../live/useLiveRecord';

export const useAssetQuery = (assetId: string): QueryResult<Asset | null> =>
    useLiveRecord(getAssetQuery(useCurrentWorkspace().workspaceId, assetId));
