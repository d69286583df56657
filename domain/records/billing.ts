import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

export const storeSchema = z.enum(['apple', 'google']);

/** Its id is the user's id. Purchases name the account by `accountToken`, since Apple accepts only a UUID. */
export const billingAccountSchema = z.object({
    id: idSchema,
    accountToken: z.uuid(),
    /** Credits granted for test purchases so far. */
    sandboxCredits: z.int(),
});

/** One payment in a store. A refund can be reported before its purchase; `userId` is null until the purchase is. */
export const storeTransactionSchema = z.object({
    id: idSchema,
    userId: idSchema.nullable(),
    credits: z.int(),
    isRefunded: z.boolean(),
    refundChangedAt: timestampSchema.nullable(),
    ledgerEntryCount: z.int(),
});

export const subscriptionSchema = z.object({
    id: idSchema,
    userId: idSchema,
    store: storeSchema,
    productId: z.string(),
    willRenew: z.boolean(),
    expiresAt: timestampSchema,
    /** With `reportedAt`, orders the store's reports, which can arrive in any order. */
    periodStartedAt: timestampSchema,
    reportedAt: timestampSchema,
});

export type Store = z.infer<typeof storeSchema>;
export type StoreTransaction = z.infer<typeof storeTransactionSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;

export const findActiveSubscription = (subscriptions: Subscription[], time = Date.now()): Subscription | null =>
    subscriptions.find(({ expiresAt }) => expiresAt > time) ?? null;
