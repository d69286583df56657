import type { Firestore } from 'firebase-admin/firestore';

import { deleteMatchingRecords } from '../database/changeMatchingRecords';

/**
 * Removes the user's purchases, subscriptions, ledger and balance. The billing account and the transactions go first:
 * without them a receipt or notification names nobody, so no grant or refund is written while the rest is deleted.
 */
export const deleteBillingData = async (firestore: Firestore, userId: string): Promise<void> => {
    await firestore.collection('billingAccounts').doc(userId).delete();
    await deleteMatchingRecords(firestore, 'storeTransactions', { userId });
    await Promise.all([
        deleteMatchingRecords(firestore, 'subscriptions', { userId }),
        deleteMatchingRecords(firestore, 'creditLedger', { userId }),
        firestore.collection('creditBalances').doc(userId).delete(),
    ]);
};
