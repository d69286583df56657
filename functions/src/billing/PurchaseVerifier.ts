export type SubscriptionState = {
    /** The same for every renewal. */
    subscriptionId: string;
    /** An earlier subscription that this one supersedes. */
    replacedSubscriptionId: string | null;
    periodStartedAt: number;
    expiresAt: number;
    /** Null when the report does not say. */
    willRenew: boolean | null;
    reportedAt: number;
};

export type VerifiedPurchase = {
    /** Unique within the store. Each renewal has its own. */
    transactionId: string;
    productId: string;
    quantity: number;
    accountToken: string | null;
    isSandbox: boolean;
    subscription: SubscriptionState | null;
};

/** `isRefunded` is false for a refund that the store has reversed. */
export type RefundChange = { transactionId: string; isRefunded: boolean; changedAt: number };

/** What a store has confirmed. Both are null while nothing has been paid. */
export type StoreReport = { purchase: VerifiedPurchase | null; refund: RefundChange | null };

export const EMPTY_REPORT: StoreReport = { purchase: null, refund: null };

export type NotificationRequest = { body: unknown; authorization: string | undefined };

/** One store's proof of payment. Both methods reject with `invalid_receipt` when the input is not the store's own. */
export type PurchaseVerifier = {
    verifyReceipt(purchase: { productId: string; receipt: string }): Promise<StoreReport>;
    verifyNotification(request: NotificationRequest): Promise<StoreReport>;
};
