import { createStoreBilling } from '@/services/billing/createStoreBilling';
import type { Billing } from '@/services/billing/types';
import type { Backend, Services } from '@/services/types';

import { createFakeStoreClient, type FakeOutcome } from './createFakeStoreClient';

/** The production purchase flow on a fake store, in which every purchase ends in `outcome`. */
export const createFakeBilling = (
    services: Backend & Pick<Services, 'deviceStorage'>,
    outcome: FakeOutcome = 'purchased',
): Billing => createStoreBilling(services, createFakeStoreClient(services.deviceStorage, outcome));
