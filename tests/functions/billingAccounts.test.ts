import { deleteBillingData } from '@/functions/src/billing/deleteBillingData';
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
