import { randomUUID } from 'node:crypto';

import { handleStoreNotification } from '@/functions/src/billing/storeNotifications';

import { handlerBackend } from '../support/backends';
import { buildFakeReceipt, createBuyer, getActiveSubscription } from '../support/fixtures/billing';
import { getBalance, getLedgerDeltas } from '../support/fixtures/jobs';
import { runOperationAs } from '../support/runOperationAs';
import { buildAppleTransaction, createAppStore } from '../support/stores/createAppStore';

const DAY_MS = 24 * 60 * 60 * 1000;
const INVALID_RECEIPT = { code: 'invalid_receipt' };

const appStore = createAppStore();
const backend = { ...handlerBackend, purchaseVerifiers: { apple: appStore.verifier } };

const redeemReceipt = (user, receipt, dependencies = {}) =>
    runOperationAs(user, 'redeemPurchase', { store: 'apple', productId: 'credits_20', receipt }, dependencies);

const redeemTransaction = async (user, transaction) => redeemReceipt(user, await appStore.signData(transaction));

const sendNotification = async (...notification) =>
    handleStoreNotification(backend, 'apple', await appStore.buildNotification(...notification));

const buildPeriod = (buyer, { startDayOffset = 0, ...fields } = {}) => {
    const purchaseDate = Date.now() + startDayOffset * DAY_MS;
    const period = { productId: 'practice_plan', purchaseDate, expiresDate: purchaseDate + 30 * DAY_MS };
    return buildAppleTransaction(buyer, { ...period, ...fields });
};

let buyer;

beforeEach(async () => {
    buyer = await createBuyer(backend);
});

describe('receipts', () => {
    test('grants the credits of a valid purchase', async () => {
        const redemption = await redeemTransaction(buyer, buildAppleTransaction(buyer));

        expect(redemption).toEqual({ status: 'credited', credits: 20, isNew: true });
        expect(await getBalance(buyer)).toBe(20);
    });

    test('takes the product and quantity from the signed transaction, not from the request', async () => {
        await redeemTransaction(buyer, buildAppleTransaction(buyer, { productId: 'credits_60', quantity: 2 }));

        expect(await getBalance(buyer)).toBe(120);
    });

    test('grants nothing more for a replay', async () => {
        const transaction = buildAppleTransaction(buyer);
        await redeemTransaction(buyer, transaction);

        expect(await redeemTransaction(buyer, transaction)).toMatchObject({ isNew: false });
        expect(await getLedgerDeltas(buyer)).toEqual([20]);
    });

    test('grants once for ten simultaneous redemptions', async () => {
        const receipt = await appStore.signData(buildAppleTransaction(buyer));

        const redemptions = await Promise.all(Array.from({ length: 10 }, () => redeemReceipt(buyer, receipt)));

        expect(redemptions.filter(({ isNew }) => isNew)).toHaveLength(1);
        expect(await getBalance(buyer)).toBe(20);
    });

    test('credits the account that the purchase names when another user presents it', async () => {
        const otherUser = await createBuyer(backend);

        expect(await redeemTransaction(otherUser, buildAppleTransaction(buyer))).toEqual({ status: 'other_account' });
        expect([await getBalance(buyer), await getBalance(otherUser)]).toEqual([20, 0]);
    });

    test('grants nothing for a purchase that names no account', async () => {
        await redeemTransaction(buyer, buildAppleTransaction(buyer, { appAccountToken: undefined }));

        expect(await getBalance(buyer)).toBe(0);
    });

    test('caps sandbox grants per account and still grants real purchases', async () => {
        const sandboxFields = { environment: 'Sandbox', quantity: 25 };
        await redeemTransaction(buyer, buildAppleTransaction(buyer, sandboxFields));

        const redemption = await redeemTransaction(buyer, buildAppleTransaction(buyer, { environment: 'Sandbox' }));
        await redeemTransaction(buyer, buildAppleTransaction(buyer));

        expect(redemption).toEqual({ status: 'sandbox_limit' });
        expect(await getLedgerDeltas(buyer)).toEqual([500, 20]);
    });

    const signWithFields = (fields) => () => appStore.signData(buildAppleTransaction(buyer, fields));
    const tamperWithPayload = async () => {
        const [header, , signature] = (await signWithFields({})()).split('.');
        const [, payload] = (await signWithFields({ quantity: 9 })()).split('.');
        return [header, payload, signature].join('.');
    };

    test.each([
        ['a wrong bundle id', signWithFields({ bundleId: 'com.example.other' }), 'bundleId'],
        ['a wrong root', () => createAppStore().signData(buildAppleTransaction(buyer)), 'root certificate'],
        ['a tampered payload', tamperWithPayload, 'signature'],
        ['a dev receipt', () => buildFakeReceipt(buyer), 'JWS was refused'],
        ['a local test environment', signWithFields({ environment: 'Xcode' }), 'environment'],
        ['an unknown product', signWithFields({ productId: 'credits_9000' }), 'not on sale'],
        ['an expired certificate', signWithFields({ signedDate: Date.now() + 400 * DAY_MS }), 'signedDate'],
    ])('refuses %s', async (_name, createReceipt, expectedCause) => {
        await expect(redeemReceipt(buyer, await createReceipt())).rejects.toMatchObject({
            ...INVALID_RECEIPT,
            message: expect.stringContaining(expectedCause),
        });
        expect(await getBalance(buyer)).toBe(0);
    });

    test.each([
        ['leaf lacks the receipt-signing extension', { leafOptions: { markerOid: null } }],
        ['intermediate lacks its extension', { intermediateOptions: { markerOid: null } }],
        ['intermediate is not an authority', { intermediateOptions: { isAuthority: false } }],
    ])('refuses a chain whose %s', async (_name, chainOptions) => {
        const { signData, verifier } = createAppStore(chainOptions);
        const receipt = await signData(buildAppleTransaction(buyer));

        await expect(redeemReceipt(buyer, receipt, { purchaseVerifiers: { apple: verifier } })).rejects.toMatchObject(
            INVALID_RECEIPT,
        );
    });
});

describe('notifications', () => {
    test('grants a renewal once, however often it is reported', async () => {
        const renewal = buildPeriod(buyer);

        await sendNotification('DID_RENEW', renewal);
        await sendNotification('DID_RENEW', renewal);
        await redeemTransaction(buyer, renewal);

        expect(await getLedgerDeltas(buyer)).toEqual([100]);
    });

    test.each([
        ['after', ['DID_RENEW', 'REFUND', 'REFUND', 'DID_RENEW'], [100, -100]],
        ['before', ['REFUND', 'DID_RENEW', 'REFUND', 'DID_RENEW'], []],
    ])('leaves no credits and no plan when a refund arrives %s its renewal', async (_order, types, expectedDeltas) => {
        const renewal = buildPeriod(buyer, { signedDate: Date.now() - 2000 });
        const refund = { ...renewal, revocationDate: Date.now() - 1000, signedDate: Date.now() - 1000 };

        for (const type of types) await sendNotification(type, type === 'REFUND' ? refund : renewal);

        expect(await getLedgerDeltas(buyer)).toEqual(expectedDeltas);
        expect(await getActiveSubscription(buyer)).toBeNull();
    });

    test('does not grant again for the receipt of a refunded purchase', async () => {
        const transaction = buildAppleTransaction(buyer);
        await redeemTransaction(buyer, transaction);
        await sendNotification('REFUND', { ...transaction, revocationDate: Date.now() });

        expect(await redeemTransaction(buyer, transaction)).toEqual({ status: 'refunded' });
        expect(await getBalance(buyer)).toBe(0);
    });

    test.each([[['REFUND', 'REFUND_REVERSED']], [['REFUND_REVERSED', 'REFUND']]])(
        'keeps the credits of a reversed refund in the order %j',
        async (types) => {
            const transaction = buildAppleTransaction(buyer);
            const refund = { ...transaction, revocationDate: Date.now() - 1000, signedDate: Date.now() - 1000 };
            await redeemTransaction(buyer, transaction);

            for (const type of types) await sendNotification(type, type === 'REFUND' ? refund : transaction);

            expect(await getBalance(buyer)).toBe(20);
        },
    );

    test('keeps the latest period when an earlier one is reported late', async () => {
        const originalTransactionId = randomUUID();
        const renewal = buildPeriod(buyer, { originalTransactionId });

        await sendNotification('DID_RENEW', renewal);
        await sendNotification('SUBSCRIBED', buildPeriod(buyer, { originalTransactionId, startDayOffset: -30 }));

        expect(await getActiveSubscription(buyer)).toMatchObject({ expiresAt: renewal.expiresDate });
        expect(await getBalance(buyer)).toBe(200);
    });

    test('remembers that renewal is off when the device presents its receipt again', async () => {
        const period = buildPeriod(buyer);
        await sendNotification('DID_CHANGE_RENEWAL_STATUS', period, { autoRenewStatus: 0 });

        await redeemTransaction(buyer, period);

        expect(await getActiveSubscription(buyer)).toMatchObject({ willRenew: false });
    });

    test('ends an expired plan and keeps its credits', async () => {
        await sendNotification('EXPIRED', buildPeriod(buyer, { startDayOffset: -31 }), { autoRenewStatus: 0 });

        expect(await getActiveSubscription(buyer)).toBeNull();
        expect(await getBalance(buyer)).toBe(100);
    });

    test("refuses another app's notification", async () => {
        await expect(sendNotification('DID_RENEW', buildPeriod(buyer), { appAppleId: 1 })).rejects.toMatchObject(
            INVALID_RECEIPT,
        );
    });

    test('refuses a notification signed under another root', async () => {
        const notification = await createAppStore().buildNotification('DID_RENEW', buildPeriod(buyer));

        await expect(handleStoreNotification(backend, 'apple', notification)).rejects.toMatchObject(INVALID_RECEIPT);
    });
});
