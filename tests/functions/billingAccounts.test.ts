import { deleteBillingData } from '@/functions/src/billing/deleteBillingData';
import { saveSubscription } from '@/functions/src/billing/saveSubscription';
import { listRecords } from '@/functions/src/database/readRecords';

import { handlerBackend } from '../support/backends';
import { buyProduct, createBuyer } from '../support/fixtures/billing';
import { getBalance } from '../support/fixtures/jobs';
import { runOperationAs } from '../support/runOperationAs';

test('gives an account the same token every time', async () => {
    const buyer = await createBuyer(handlerBackend);

    expect(await runOperationAs(buyer, 'getAccountToken')).toEqual({ accountToken: buyer.accountToken });
});

test.each(['subscriptions', 'storeTransactions', 'creditLedger'])("deletes a user's %s", async (collectionName) => {
    const buyer = await createBuyer(handlerBackend);
    await buyProduct(buyer, 'practice_plan');

    await deleteBillingData(handlerBackend.firestore, buyer.userId);

    expect(await listRecords(handlerBackend, collectionName, { userId: buyer.userId })).toEqual([]);
});

test('grants nothing for a purchase that names a deleted account', async () => {
    const buyer = await createBuyer(handlerBackend);
    await deleteBillingData(handlerBackend.firestore, buyer.userId);

    await buyProduct(buyer, 'credits_20');

    expect(await getBalance(buyer)).toBe(0);
});

test('stores no subscription for an account that was deleted after its grant', async () => {
    const { userId } = await createBuyer(handlerBackend);
    const times = { periodStartedAt: 0, expiresAt: 1, reportedAt: 0 };
    const subscription = { ...times, subscriptionId: userId, replacedSubscriptionId: null, willRenew: true };
    await deleteBillingData(handlerBackend.firestore, userId);

    await saveSubscription(handlerBackend.firestore, {
        store: 'apple',
        userId,
        productId: 'practice_plan',
        subscription,
    });

    expect(await listRecords(handlerBackend, 'subscriptions', { userId })).toEqual([]);
});
