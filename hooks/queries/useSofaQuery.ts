import { getSofaQuery } from '@/api/queries/sofaQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { SofaConfig } from '@/domain/records/sofaConfig';

import type { QueryResult } from '../live/types';
import { useLiveRecord } from '../live/useLiveRecord';

export const useSofaQuery = (sofaId: string): QueryResult<SofaConfig | null> =>
    useLiveRecord(getSofaQuery(useCurrentWorkspace().workspaceId, sofaId));
