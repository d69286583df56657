import type { Firestore } from 'firebase-admin/firestore';

import type { Subscription } from '@/domain/records/billing';

import { findRecord } from '../database/readRecords';
import { deleteRecord, runTransaction, setRecord } from '../database/writeRecords';
import { getStoreRecordId } from './getStoreRecordId';
import type { OwnedPurchase } from './grantPurchase';
import type { SubscriptionState } from './PurchaseVerifier';

const isOutdated = (state: SubscriptionState, stored: Subscription): boolean =>
    state.periodStartedAt === stored.periodStartedAt
        ? state.reportedAt < stored.reportedAt
        : state.periodStartedAt < stored.periodStartedAt;

/** Stores the subscription that `purchase` belongs to, unless a later period or report is stored already. */
export const saveSubscription = async (firestore: Firestore, purchase: OwnedPurchase): Promise<void> => {
    const { store, userId, productId, subscription: state } = purchase;
    if (state === null) return;
    const { subscriptionId, replacedSubscriptionId, willRenew, ...times } = state;
    const id = getStoreRecordId(store, subscriptionId);

    await runTransaction(firestore, async (scope) => {
        // The account may have been deleted since the grant.
        if ((await findRecord(scope, 'billingAccounts', userId)) === null) return;
        const stored = await findRecord(scope, 'subscriptions', id);
        if (stored !== null && isOutdated(state, stored)) return;

        // A device's receipt does not say whether the plan renews. A new period renews until the store says otherwise.
        const wasRenewing = stored?.periodStartedAt === state.periodStartedAt ? stored.willRenew : true;
        setRecord(scope, 'subscriptions', {
            ...times,
            id,
            userId,
            store,
            productId,
            willRenew: willRenew ?? wasRenewing,
        });
        if (replacedSubscriptionId !== null) {
            deleteRecord(scope, 'subscriptions', getStoreRecordId(store, replacedSubscriptionId));
        }
    });
};
