import type { CreditProduct } from './products';

export type BillingPeriod = { unit: 'day' | 'week' | 'month' | 'year'; count: number };

/** A product on sale. `displayPrice` is the store's own text, in the buyer's currency. */
export type Offer = CreditProduct & { displayPrice: string; price: number; period: BillingPeriod | null };

const PERIOD_UNITS: Record<string, BillingPeriod['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** Parses an ISO 8601 duration with one unit, such as `P1M`. */
export const parseBillingPeriod = (duration: string): BillingPeriod => {
    const [, count, unitLetter = ''] = /^P(\d+)([DWMY])$/.exec(duration) ?? [];
    const unit = PERIOD_UNITS[unitLetter];
    if (unit === undefined) throw new Error(`duration ${duration} is not a whole number of one date unit`);
    return { unit, count: Number(count) };
};

/** How much cheaper a credit is in `offer` than in the most expensive of `offers`, in whole percent rounded down. */
export const getSavingPercent = (offer: Offer, offers: Offer[]): number => {
    const highestUnitPrice = Math.max(...offers.map(({ price, credits }) => price / credits));
    return Math.floor(100 * (1 - offer.price / offer.credits / highestUnitPrice));
};
