import type { Redemption } from '@/domain/operations/billingOperations';
import type { Billing } from '@/services/billing/types';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

export const useRestorePurchases = (billing: Billing): Mutation<void, Redemption[] | null> =>
    useOnlineMutation(() => billing.restore(), { isErrorInline: true });
