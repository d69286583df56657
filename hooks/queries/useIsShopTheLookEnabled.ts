import { getShopTheLookFlagQuery } from '@/api/queries/shopLookQueries';

import { useLiveRecord } from '../live/useLiveRecord';

export const useIsShopTheLookEnabled = (): boolean => useLiveRecord(getShopTheLookFlagQuery()).data?.isEnabled ?? false;
