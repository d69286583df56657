import { z } from 'zod';

import { DomainError } from '@/domain/errors/DomainError';

import { EMPTY_REPORT, type StoreReport } from '../PurchaseVerifier';

export type PlayApiConfig = { apiUrl: string; packageName: string; getAccessToken: () => Promise<string> };

const REQUEST_TIMEOUT_MS = 15_000;
/** Google's answers for a token that is malformed, unknown, or of another app or product. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];
const PURCHASE_STATES = { purchased: 0, canceled: 1, pending: 2 };
const TEST_PURCHASE_TYPE = 0;
const ENTITLED_STATES = [
    'SUBSCRIPTION_STATE_ACTIVE',
    'SUBSCRIPTION_STATE_CANCELED',
    'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];

const timeSchema = z.string().transform(Date.parse);

const packSchema = z.object({
    purchaseState: z.enum(PURCHASE_STATES),
    purchaseType: z.number().optional(),
    productId: z.string().optional(),
    quantity: z.int().positive().default(1),
    obfuscatedExternalAccountId: z.string().optional(),
});

const subscriptionSchema = z.object({
    subscriptionState: z.string(),
    startTime: timeSchema.optional(),
    linkedPurchaseToken: z.string().optional(),
    testPurchase: z.object({}).optional(),
    externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
    lineItems: z.array(
        z.object({
            productId: z.string(),
            expiryTime: timeSchema.optional(),
            latestSuccessfulOrderId: z.string().optional(),
            autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
        }),
    ),
});

const fetchPurchase = async (config: PlayApiConfig, pathSegments: string[]): Promise<unknown> => {
    const path = ['applications', config.packageName, 'purchases', ...pathSegments].map(encodeURIComponent).join('/');
    const response = await fetch(`${config.apiUrl}/${path}`, {
        headers: { Authorization: `Bearer ${await config.getAccessToken()}` },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response.json();

    const code = INVALID_TOKEN_STATUSES.includes(response.status) ? 'invalid_receipt' : 'store_unavailable';
    throw new DomainError(code, `Google Play returned status ${response.status} for purchases/${pathSegments[0]}`);
};

/** A pack's transaction id is its token, because its order id can be absent. */
export const fetchPackReport = async (
    config: PlayApiConfig,
    { productId, token }: { productId: string; token: string },
): Promise<StoreReport> => {
    const pack = packSchema.parse(await fetchPurchase(config, ['products', productId, 'tokens', token]));
    if (pack.purchaseState === PURCHASE_STATES.pending) return EMPTY_REPORT;

    const isRefunded = pack.purchaseState === PURCHASE_STATES.canceled;
    return {
        purchase: {
            transactionId: token,
            productId: pack.productId ?? productId,
            quantity: pack.quantity,
            accountToken: pack.obfuscatedExternalAccountId ?? null,
            isSandbox: pack.purchaseType === TEST_PURCHASE_TYPE,
            subscription: null,
        },
        refund: isRefunded ? { transactionId: token, isRefunded, changedAt: Date.now() } : null,
    };
};

/** A subscription keeps its token, so each period's transaction id is its order id. */
export const fetchSubscriptionReport = async (config: PlayApiConfig, token: string): Promise<StoreReport> => {
    const reportedAt = Date.now();
    const { lineItems, startTime, ...subscription } = subscriptionSchema.parse(
        await fetchPurchase(config, ['subscriptionsv2', 'tokens', token]),
    );
    const [item] = lineItems;
    if (!item?.latestSuccessfulOrderId || !item.expiryTime || !startTime) return EMPTY_REPORT;

    const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
    return {
        purchase: {
            transactionId: item.latestSuccessfulOrderId,
            productId: item.productId,
            quantity: 1,
            accountToken: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
            isSandbox: subscription.testPurchase !== undefined,
            subscription: {
                subscriptionId: token,
                replacedSubscriptionId: subscription.linkedPurchaseToken ?? null,
                // Google always reports the current state, so `reportedAt` alone orders its reports.
                periodStartedAt: startTime,
                expiresAt: isEntitled ? item.expiryTime : Math.min(item.expiryTime, reportedAt),
                willRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
                reportedAt,
            },
        },
        refund: null,
    };
};
