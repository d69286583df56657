import { getCreditBalanceQuery } from '@/api/queries/accountQueries';
import { useCurrentWorkspace } from '@/context/workspace';

import { useLiveRecord } from '../live/useLiveRecord';

/** Undefined until the balance is known. */
export const useCreditBalance = (): number | undefined =>
    useLiveRecord(getCreditBalanceQuery(useCurrentWorkspace().userId)).data?.balance;
