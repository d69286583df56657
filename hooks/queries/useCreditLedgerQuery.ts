import { getCreditLedgerQuery } from '@/api/queries/billingQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { LedgerEntry } from '@/domain/records/credits';

import type { PagedResult } from '../live/types';
import { usePagedList } from '../live/usePagedList';

export const useCreditLedgerQuery = (): PagedResult<LedgerEntry> =>
    usePagedList(getCreditLedgerQuery(useCurrentWorkspace().userId));
