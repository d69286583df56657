import type { Firestore } from 'firebase-admin/firestore';

import { deleteMatchingRecords } from '../database/changeMatchingRecords';

/**
 * Removes the user's purchases, subscriptions, ledger and balance. The billing account goes first: without it, a
 * receipt or notification names nobody, so nothing is granted again while the rest is deleted or afterwards.
 */
export const deleteBillingData = async (firestore: Firestore, userId: string): Promise<void> => {
    await firestore.collection('billingAccounts').doc(userId).delete();
    await Promise.all([
        deleteMatchingRecords(firestore, 'subscriptions', { userId }),
        deleteMatchingRecords(firestore, 'storeTransactions', { userId }),
        deleteMatchingRecords(firestore, 'creditLedger', { userId }),
        firestore.collection('creditBalances').doc(userId).delete(),
    ]);
};
