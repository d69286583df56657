import { getCreditBalanceQuery } from '@/api/queries/accountQueries';
import { useCurrentWorkspace } from '@/context/workspace';

import type { LiveRecord, QueryResult } from '../live/types';
import { useLiveRecord } from '../live/useLiveRecord';

export const useCreditBalanceQuery = (): QueryResult<LiveRecord<'creditBalances'> | null> =>
    useLiveRecord(getCreditBalanceQuery(useCurrentWorkspace().userId));

/** Undefined until the balance is known. */
export const useCreditBalance = (): number | undefined => useCreditBalanceQuery().data?.balance;
