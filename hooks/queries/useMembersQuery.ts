import { getMembersQuery } from '@/api/queries/workspaceQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Membership } from '@/domain/records/membership';

import type { QueryResult } from '../live/types';
import { useLiveList } from '../live/useLiveList';

export const useMembersQuery = (): QueryResult<Membership[]> =>
    useLiveList(getMembersQuery(useCurrentWorkspace().workspaceId));
