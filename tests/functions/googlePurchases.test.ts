import { randomUUID } from 'node:crypto';

import { createGoogleVerifier } from '@/functions/src/billing/google/createGoogleVerifier';
import { handleStoreNotification } from '@/functions/src/billing/storeNotifications';
import { listRecords } from '@/functions/src/database/readRecords';

import { handlerBackend } from '../support/backends';
import { buildFakeReceipt, createBuyer, getActiveSubscription } from '../support/fixtures/billing';
import { getBalance, getLedgerDeltas } from '../support/fixtures/jobs';
import { runOperationAs } from '../support/runOperationAs';
import { startGooglePlay } from '../support/stores/startGooglePlay';

const INVALID_RECEIPT = { code: 'invalid_receipt' };

let googlePlay;
let backend;
let buyer;

const redeemToken = (user, receipt, productId = 'credits_20') =>
    runOperationAs(user, 'redeemPurchase', { store: 'google', productId, receipt });

const sendNotification = async (fields, claims = {}) =>
    handleStoreNotification(backend, 'google', await googlePlay.buildNotification(fields, claims));

const buildRefund = (purchaseToken, { orderId = 'GPA.1', productType = 2 } = {}) => ({
    voidedPurchaseNotification: { purchaseToken, orderId, productType, refundType: 1 },
});

beforeAll(async () => {
    googlePlay = await startGooglePlay();
    backend = { ...handlerBackend, purchaseVerifiers: { google: googlePlay.verifier } };
});

afterAll(() => googlePlay.stop());

beforeEach(async () => {
    buyer = await createBuyer(backend);
});

describe('purchase tokens', () => {
    test('grants a valid purchase once, and nothing for its replay', async () => {
        const token = googlePlay.setPack(buyer);

        await redeemToken(buyer, token);
        await redeemToken(buyer, token);

        expect(await getLedgerDeltas(buyer)).toEqual([20]);
    });

    test('grants once for ten simultaneous redemptions', async () => {
        const token = googlePlay.setPack(buyer);

        await Promise.all(Array.from({ length: 10 }, () => redeemToken(buyer, token)));

        expect(await getBalance(buyer)).toBe(20);
    });

    test('credits the account that the purchase names when another user presents it', async () => {
        const otherUser = await createBuyer(backend);

        await redeemToken(otherUser, googlePlay.setPack(buyer));

        expect([await getBalance(buyer), await getBalance(otherUser)]).toEqual([20, 0]);
    });

    test.each([
        ['pending', 2],
        ['refunded', 1],
    ])('grants nothing for a %s purchase', async (status, purchaseState) => {
        expect(await redeemToken(buyer, googlePlay.setPack(buyer, { purchaseState }))).toEqual({ status });
        expect(await getBalance(buyer)).toBe(0);
    });

    test('grants nothing for a subscription that is not paid yet', async () => {
        const fields = { subscriptionState: 'SUBSCRIPTION_STATE_PENDING', orderId: null };

        expect(await redeemToken(buyer, googlePlay.setSubscription(buyer, fields), 'practice_plan')).toEqual({
            status: 'pending',
        });
    });

    test("counts a license tester's purchase against the sandbox cap", async () => {
        const token = googlePlay.setPack(buyer, { purchaseType: 0, quantity: 26 });

        expect(await redeemToken(buyer, token)).toEqual({ status: 'sandbox_limit' });
    });

    test('refuses a token presented for a larger pack', async () => {
        await expect(redeemToken(buyer, googlePlay.setPack(buyer), 'credits_150')).rejects.toMatchObject(
            INVALID_RECEIPT,
        );
    });

    test("refuses another package's token", async () => {
        const verifier = createGoogleVerifier({ ...googlePlay.config, packageName: 'com.example.other' });

        await expect(
            verifier.verifyReceipt({ productId: 'credits_20', receipt: googlePlay.setPack(buyer) }),
        ).rejects.toMatchObject(INVALID_RECEIPT);
    });

    test('refuses a dev receipt', async () => {
        await expect(redeemToken(buyer, buildFakeReceipt(buyer))).rejects.toMatchObject(INVALID_RECEIPT);
    });

    test('tells an outage from an invalid token', async () => {
        const token = googlePlay.setPack(buyer, { status: 503 });

        await expect(redeemToken(buyer, token)).rejects.toMatchObject({ code: 'store_unavailable' });
    });
});

describe('notifications', () => {
    test('grants a pending pack when its payment completes', async () => {
        const token = googlePlay.setPack(buyer, { purchaseState: 2 });
        await redeemToken(buyer, token);

        googlePlay.setPack(buyer, { token });
        await sendNotification({ oneTimeProductNotification: { purchaseToken: token, sku: 'credits_20' } });

        expect(await getBalance(buyer)).toBe(20);
    });

    test('grants each renewal once', async () => {
        const token = googlePlay.setSubscription(buyer);
        await redeemToken(buyer, token, 'practice_plan');

        googlePlay.setSubscription(buyer, { token });
        await sendNotification({ subscriptionNotification: { purchaseToken: token } });
        await sendNotification({ subscriptionNotification: { purchaseToken: token } });

        expect(await getLedgerDeltas(buyer)).toEqual([100, 100]);
    });

    test.each([
        ['after', ['renewal', 'refund', 'refund', 'renewal'], [100, -100]],
        ['before', ['refund', 'renewal', 'refund', 'renewal'], []],
    ])('leaves no credits when a refund arrives %s its renewal', async (_order, kinds, expectedDeltas) => {
        const orderId = randomUUID();
        const purchaseToken = googlePlay.setSubscription(buyer, { orderId });
        const notifications = {
            renewal: { subscriptionNotification: { purchaseToken } },
            refund: buildRefund(purchaseToken, { orderId, productType: 1 }),
        };

        for (const kind of kinds) await sendNotification(notifications[kind]);

        expect(await getLedgerDeltas(buyer)).toEqual(expectedDeltas);
    });

    test('takes back a refunded pack', async () => {
        const token = googlePlay.setPack(buyer);
        await redeemToken(buyer, token);

        await sendNotification(buildRefund(token));

        expect(await getLedgerDeltas(buyer)).toEqual([20, -20]);
    });

    test('ends an expired subscription', async () => {
        const orderId = randomUUID();
        const token = googlePlay.setSubscription(buyer, { orderId });
        await redeemToken(buyer, token, 'practice_plan');
        expect(await getActiveSubscription(buyer)).not.toBeNull();

        googlePlay.setSubscription(buyer, { token, orderId, subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });
        await sendNotification({ subscriptionNotification: { purchaseToken: token } });

        expect(await getActiveSubscription(buyer)).toBeNull();
    });

    test('retires the subscription that a new one replaces', async () => {
        const linkedPurchaseToken = googlePlay.setSubscription(buyer);
        await redeemToken(buyer, linkedPurchaseToken, 'practice_plan');

        await redeemToken(buyer, googlePlay.setSubscription(buyer, { linkedPurchaseToken }), 'practice_plan');

        expect(await listRecords(backend, 'subscriptions', { userId: buyer.userId })).toHaveLength(1);
    });

    test.each([
        ['another service account', {}, { email: 'other@example.com' }],
        ['another audience', {}, { aud: 'com.example.other' }],
        ['another package', { packageName: 'com.example.other' }, {}],
    ])('refuses a refund from %s', async (_name, fields, claims) => {
        const token = googlePlay.setPack(buyer);
        await redeemToken(buyer, token);

        await expect(sendNotification({ ...buildRefund(token), ...fields }, claims)).rejects.toMatchObject(
            INVALID_RECEIPT,
        );
        expect(await getBalance(buyer)).toBe(20);
    });

    test('refuses a push without a token', async () => {
        const { body } = await googlePlay.buildNotification(buildRefund(randomUUID()));

        await expect(handleStoreNotification(backend, 'google', { body })).rejects.toMatchObject(INVALID_RECEIPT);
    });
});
