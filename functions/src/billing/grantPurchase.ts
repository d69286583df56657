import type { Firestore } from 'firebase-admin/firestore';

import { MAX_SANDBOX_CREDITS } from '@/domain/billing/limits';
import { findCreditProduct } from '@/domain/billing/products';
import { DomainError } from '@/domain/errors/DomainError';
import type { Redemption } from '@/domain/operations/billingOperations';
import type { Store } from '@/domain/records/billing';

import { getRecord } from '../database/readRecords';
import { runTransaction, updateRecord } from '../database/writeRecords';
import { getStoreRecordId } from './getStoreRecordId';
import type { VerifiedPurchase } from './PurchaseVerifier';
import { changeStoreTransaction, getStoreTransaction } from './storeTransactions';

export type OwnedPurchase = VerifiedPurchase & { store: Store; userId: string };

/** Credits a purchase to its owner, once per transaction. */
export const grantPurchase = async (firestore: Firestore, purchase: OwnedPurchase): Promise<Redemption> => {
    const { store, transactionId, productId, quantity, userId, isSandbox } = purchase;
    const product = findCreditProduct(productId);
    if (product === undefined) throw new DomainError('invalid_receipt', `productId ${productId} is not on sale`);
    const credits = product.credits * quantity;

    return runTransaction(firestore, async (scope): Promise<Redemption> => {
        const before = await getStoreTransaction(scope, getStoreRecordId(store, transactionId));
        const isNew = before.userId === null;
        if (isNew) {
            // Read even for a real purchase, so that the grant fails if the account was just deleted.
            const account = await getRecord(scope, 'billingAccounts', userId);
            if (isSandbox) {
                const sandboxCredits = account.sandboxCredits + credits;
                if (sandboxCredits > MAX_SANDBOX_CREDITS) return { status: 'sandbox_limit' };
                updateRecord(scope, 'billingAccounts', { id: userId, sandboxCredits });
            }
            const reason = product.kind === 'pack' ? 'purchase' : 'subscription_grant';
            changeStoreTransaction(scope, { before, changes: { userId, credits }, reason });
        }
        return before.isRefunded ? { status: 'refunded' } : { status: 'credited', credits, isNew };
    });
};
