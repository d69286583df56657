import type { Firestore } from 'firebase-admin/firestore';

import type { Store } from '@/domain/records/billing';

import { runTransaction } from '../database/writeRecords';
import { getStoreRecordId } from './getStoreRecordId';
import type { RefundChange } from './PurchaseVerifier';
import { changeStoreTransaction, getStoreTransaction } from './storeTransactions';

/** Takes a transaction's credits back, or returns them after a reversal. The latest `changedAt` wins. */
export const applyRefundChange = (
    firestore: Firestore,
    store: Store,
    { transactionId, isRefunded, changedAt }: RefundChange,
): Promise<void> =>
    runTransaction(firestore, async (scope) => {
        const before = await getStoreTransaction(scope, getStoreRecordId(store, transactionId));
        if (before.refundChangedAt !== null && before.refundChangedAt >= changedAt) return;

        const changes = { isRefunded, refundChangedAt: changedAt };
        changeStoreTransaction(scope, { before, changes, reason: 'store_refund' });
    });
