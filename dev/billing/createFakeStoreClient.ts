import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { readCacheFile, writeCacheFile } from '@/api/deviceFiles';
import { isSubscriptionProduct } from '@/domain/billing/products';
import type { StoreClient, StoreProduct, StorePurchase } from '@/modules/store-billing';
import type { DeviceStorage } from '@/services/types';

import { encodeFakeReceipt } from './fakeReceipts';

/** `interrupted` takes the payment and never answers, like an app that is killed. `unavailable` lists no prices. */
export const fakeOutcomeSchema = z.enum(['purchased', 'canceled', 'failed', 'pending', 'interrupted', 'unavailable']);

export type FakeOutcome = z.infer<typeof fakeOutcomeSchema>;

const PRODUCTS: StoreProduct[] = [
    { productId: 'credits_20', displayPrice: '$9.99', price: 9.99 },
    { productId: 'credits_60', displayPrice: '$24.99', price: 24.99 },
    { productId: 'credits_150', displayPrice: '$54.99', price: 54.99 },
    { productId: 'practice_plan', displayPrice: '$29.99', price: 29.99, period: 'P1M' },
];

const purchaseSchema = z.object({
    transactionId: z.string(),
    productId: z.string(),
    receipt: z.string(),
    isFinished: z.boolean(),
});

/** Outside every user's directory, because a store account belongs to the device. */
const PURCHASES_FILE = { path: 'fake-store/purchases.json', formatVersion: 1, schema: z.array(purchaseSchema) };

export const createFakeStoreClient = (deviceStorage: DeviceStorage, outcome: FakeOutcome): StoreClient => {
    const readPurchases = async (): Promise<z.infer<typeof purchaseSchema>[]> =>
        (await readCacheFile(deviceStorage, PURCHASES_FILE)) ?? [];

    const takePayment = async (productId: string, accountToken: string): Promise<StorePurchase> => {
        const transactionId = randomUUID();
        const receipt = encodeFakeReceipt({ transactionId, productId, accountToken, purchasedAt: Date.now() });
        const purchase = { transactionId, productId, receipt, isFinished: false };
        await writeCacheFile(deviceStorage, PURCHASES_FILE, [...(await readPurchases()), purchase]);
        return purchase;
    };

    return {
        store: 'apple',
        getProducts: async (productIds) => {
            if (outcome === 'unavailable') throw new Error('the fake store is unavailable');
            return PRODUCTS.filter(({ productId }) => productIds.includes(productId));
        },
        purchase: async (productId, _isSubscription, accountToken) => {
            if (outcome === 'failed') throw new Error('the fake store declined the payment');
            if (outcome === 'canceled' || outcome === 'pending') return { status: outcome };
            const purchase = await takePayment(productId, accountToken);
            return outcome === 'interrupted' ? new Promise(() => {}) : { status: 'purchased', purchase };
        },
        getUnfinishedPurchases: async () => (await readPurchases()).filter(({ isFinished }) => !isFinished),
        getActiveSubscriptions: async () =>
            (await readPurchases()).filter(({ productId }) => isSubscriptionProduct(productId)),
        syncPurchases: async () => true,
        finishPurchase: async (transactionId) => {
            const purchases = (await readPurchases()).map((purchase) =>
                purchase.transactionId === transactionId ? { ...purchase, isFinished: true } : purchase,
            );
            await writeCacheFile(deviceStorage, PURCHASES_FILE, purchases);
        },
        addListener: () => ({ remove: () => {} }),
    };
};
