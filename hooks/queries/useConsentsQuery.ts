import { getConsentsQuery } from '@/api/queries/jobQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Consent } from '@/domain/records/consent';

import type { QueryResult } from '../live/types';
import { useLiveList } from '../live/useLiveList';

export const useConsentsQuery = (): QueryResult<Consent[]> =>
    useLiveList(getConsentsQuery(useCurrentWorkspace().userId));
