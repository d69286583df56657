import type { Firestore } from 'firebase-admin/firestore';

import type { Redemption } from '@/domain/operations/billingOperations';
import type { Store } from '@/domain/records/billing';

import { listRecords } from '../database/readRecords';
import { applyRefundChange } from './applyRefundChange';
import { grantPurchase } from './grantPurchase';
import type { StoreReport } from './PurchaseVerifier';
import { saveSubscription } from './saveSubscription';

/** `userId` is the account that the purchase names, or null when there is none. */
type AppliedReport = { userId: string | null; redemption: Redemption };

/** Applies a verified receipt or notification. Every step is idempotent, so an interrupted report can be repeated. */
export const applyStoreReport = async (
    firestore: Firestore,
    store: Store,
    { purchase, refund }: StoreReport,
): Promise<AppliedReport> => {
    if (refund !== null) await applyRefundChange(firestore, store, refund);
    if (purchase === null) return { userId: null, redemption: { status: 'pending' } };

    const { accountToken } = purchase;
    const [account] = accountToken ? await listRecords({ firestore }, 'billingAccounts', { accountToken }) : [];
    if (account === undefined) return { userId: null, redemption: { status: 'other_account' } };

    const ownedPurchase = { ...purchase, store, userId: account.id };
    const redemption = await grantPurchase(firestore, ownedPurchase);
    await saveSubscription(firestore, ownedPurchase);
    return { userId: account.id, redemption };
};
