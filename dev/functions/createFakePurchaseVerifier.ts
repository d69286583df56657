import { addMonths } from 'date-fns/addMonths';

import { isSubscriptionProduct } from '@/domain/billing/products';
import { DomainError } from '@/domain/errors/DomainError';
import type { PurchaseVerifier, SubscriptionState } from '@/functions/src/billing/PurchaseVerifier';

import { decodeFakeReceipt, type FakePurchase } from '../billing/fakeReceipts';

const getSubscriptionState = ({ transactionId, purchasedAt }: FakePurchase): SubscriptionState => ({
    subscriptionId: transactionId,
    replacedSubscriptionId: null,
    periodStartedAt: purchasedAt,
    expiresAt: addMonths(purchasedAt, 1).getTime(),
    willRenew: true,
    reportedAt: purchasedAt,
});

/** Accepts the fake store's receipts as sandbox purchases. */
export const createFakePurchaseVerifier = (): PurchaseVerifier => ({
    verifyReceipt: async ({ receipt }) => {
        const purchase = decodeFakeReceipt(receipt);
        if (purchase === null) throw new DomainError('invalid_receipt', 'receipt is not from the fake store');

        const { transactionId, productId, accountToken } = purchase;
        const subscription = isSubscriptionProduct(productId) ? getSubscriptionState(purchase) : null;
        return {
            purchase: { transactionId, productId, accountToken, subscription, quantity: 1, isSandbox: true },
            refund: null,
        };
    },
    verifyNotification: async () => {
        throw new DomainError('invalid_receipt', 'the fake store sends no notifications');
    },
});
