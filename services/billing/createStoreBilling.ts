import { Mutex, uniqBy } from 'es-toolkit';

import { callOperation } from '@/api/callOperation';
import { parseBillingPeriod, type Offer } from '@/domain/billing/offers';
import { CREDIT_PRODUCTS, isSubscriptionProduct } from '@/domain/billing/products';
import { DomainError, getErrorCode } from '@/domain/errors/DomainError';
import type { ErrorCode } from '@/domain/errors/errorMessages';
import type { Redemption } from '@/domain/operations/billingOperations';
import type { StoreClient, StorePurchase } from '@/modules/store-billing';

import type { Backend } from '../types';
import type { Billing, PurchaseOutcome } from './types';

const rethrowAs =
    (code: ErrorCode) =>
    (error: unknown): never => {
        throw new DomainError(code, `store call failed: ${String(error)}`, { cause: error });
    };

const throwStoreUnavailable = rethrowAs('store_unavailable');

const listOffers = async (client: StoreClient, isSubscription: boolean): Promise<Offer[]> => {
    const products = CREDIT_PRODUCTS.filter(({ productId }) => isSubscriptionProduct(productId) === isSubscription);
    const productIds = products.map(({ productId }) => productId);
    const storeProducts = await client.getProducts(productIds, isSubscription).catch(throwStoreUnavailable);
    return products.flatMap((product) => {
        const listing = storeProducts.find(({ productId }) => productId === product.productId);
        return listing
            ? { ...product, ...listing, period: listing.period ? parseBillingPeriod(listing.period) : null }
            : [];
    });
};

/** Joins the device's store to the server. A purchase is finished only after the server has verified and granted it. */
export const createStoreBilling = (backend: Backend, client: StoreClient): Billing => {
    const { store } = client;
    // The store reports a change during a purchase too, and Google Play refuses to consume a purchase twice.
    const mutex = new Mutex();
    const runExclusively = async <Result>(run: () => Promise<Result>): Promise<Result> => {
        await mutex.acquire();
        return run().finally(() => mutex.release());
    };

    const redeemPurchase = async ({ transactionId, productId, receipt }: StorePurchase): Promise<Redemption> => {
        const redemption = await callOperation(backend, 'redeemPurchase', { store, productId, receipt });
        if (redemption.status !== 'pending') {
            // The credits are granted. If this fails, the next redemption finishes the purchase and grants nothing.
            await client.finishPurchase(transactionId, isSubscriptionProduct(productId)).catch(console.warn);
        }
        return redemption;
    };

    /** One failure does not hold back the other purchases. Rejects only when none could be redeemed. */
    const redeemPurchases = async (purchases: StorePurchase[]): Promise<Redemption[]> => {
        const results = await Promise.allSettled(purchases.map(redeemPurchase));
        const redemptions = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
        const failure = results.find((result) => result.status === 'rejected');
        if (failure && redemptions.length === 0) throw failure.reason;
        return redemptions;
    };

    const listEntitlements = async (): Promise<string[]> =>
        (await client.getActiveSubscriptions().catch(throwStoreUnavailable)).map(({ productId }) => productId);

    const purchaseProduct = async (productId: string): Promise<PurchaseOutcome> => {
        const isSubscription = isSubscriptionProduct(productId);
        if (isSubscription && (await listEntitlements()).includes(productId)) {
            throw new DomainError('already_subscribed', `the store account already has productId ${productId}`);
        }
        const { accountToken } = await callOperation(backend, 'getAccountToken', {});
        const result = await client
            .purchase(productId, isSubscription, accountToken)
            .catch(rethrowAs('purchase_failed'));
        if (result.status !== 'purchased') return { status: result.status };

        return redeemPurchase(result.purchase).catch((error: unknown) => {
            if (getErrorCode(error) === 'invalid_receipt') throw error;
            return { status: 'unconfirmed' };
        });
    };

    const restorePurchases = async (): Promise<Redemption[] | null> => {
        if (!(await client.syncPurchases().catch(throwStoreUnavailable))) return null;
        const purchases = await Promise.all([client.getUnfinishedPurchases(), client.getActiveSubscriptions()]).catch(
            throwStoreUnavailable,
        );
        return redeemPurchases(uniqBy(purchases.flat(), ({ transactionId }) => transactionId));
    };

    return {
        store,
        entitlements: listEntitlements,
        listProducts: async () => (await Promise.all([listOffers(client, false), listOffers(client, true)])).flat(),
        purchase: (productId) => runExclusively(() => purchaseProduct(productId)),
        restore: () => runExclusively(restorePurchases),
        watchPurchases: (onRedeemed) => {
            const redeemUnfinished = (): void => {
                runExclusively(async () => redeemPurchases(await client.getUnfinishedPurchases()))
                    .then(onRedeemed)
                    .catch(console.warn);
            };
            const subscription = client.addListener('onPurchasesChanged', redeemUnfinished);
            redeemUnfinished();
            return () => subscription.remove();
        },
    };
};
