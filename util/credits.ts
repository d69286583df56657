import { sumBy } from 'es-toolkit';

import type { BillingPeriod } from '@/domain/billing/offers';
import type { Redemption } from '@/domain/operations/billingOperations';
import type { Store } from '@/domain/records/billing';

import { formatCount } from './text';

export const STORE_NAMES: Record<Store, string> = { apple: 'App Store', google: 'Google Play' };

export const countNewCredits = (redemptions: Redemption[]): number =>
    sumBy(redemptions, (redemption) => (redemption.status === 'credited' && redemption.isNew ? redemption.credits : 0));

export const formatAddedCredits = (credits: number): string => `${formatCount(credits, 'credit')} added`;

/** "every month", "every 3 months". */
export const formatBillingPeriod = ({ unit, count }: BillingPeriod): string =>
    `every ${count === 1 ? unit : formatCount(count, unit)}`;
