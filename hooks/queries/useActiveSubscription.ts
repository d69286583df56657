import { getSubscriptionsQuery } from '@/api/queries/billingQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import { findActiveSubscription, type Subscription } from '@/domain/records/billing';

import { useLiveList } from '../live/useLiveList';

/** Null when the user has no active subscription, and undefined until that is known. */
export const useActiveSubscription = (): Subscription | null | undefined => {
    const { data } = useLiveList(getSubscriptionsQuery(useCurrentWorkspace().userId));
    return data && findActiveSubscription(data);
};
