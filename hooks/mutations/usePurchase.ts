import type { Offer } from '@/domain/billing/offers';
import type { Billing, PurchaseOutcome } from '@/services/billing/types';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

export const usePurchase = (billing: Billing): Mutation<Offer, PurchaseOutcome> =>
    useOnlineMutation(({ productId }: Offer) => billing.purchase(productId), { isErrorInline: true });
