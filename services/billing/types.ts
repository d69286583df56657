import type { Offer } from '@/domain/billing/offers';
import type { Redemption } from '@/domain/operations/billingOperations';
import type { Store } from '@/domain/records/billing';

/** `unconfirmed` is paid, but not yet redeemed with the server; the purchase stays unfinished until it is. */
export type PurchaseOutcome = Redemption | { status: 'canceled' | 'unconfirmed' };

export type Billing = {
    store: Store;
    listProducts(): Promise<Offer[]>;
    purchase(productId: string): Promise<PurchaseOutcome>;
    /** Redeems everything that the store account holds. Resolves to null when the user cancels. */
    restore(): Promise<Redemption[] | null>;
    /** The product ids of the store account's active subscriptions, whichever Lintel account they belong to. */
    entitlements(): Promise<string[]>;
    /** Redeems unfinished purchases now, and whenever the store reports one. Returns the unsubscribe function. */
    watchPurchases(onRedeemed: (redemptions: Redemption[]) => void): () => void;
};
