import { createRemoteJWKSet, jwtVerify } from 'jose';
import { z } from 'zod';

import { isSubscriptionProduct } from '@/domain/billing/products';
import { DomainError } from '@/domain/errors/DomainError';

import { parseStoreData } from '../parseStoreData';
import { EMPTY_REPORT, type PurchaseVerifier } from '../PurchaseVerifier';
import { fetchPackReport, fetchSubscriptionReport, type PlayApiConfig } from './playPurchases';

export type GoogleConfig = PlayApiConfig & {
    /** The JSON Web Key Set that signs Pub/Sub's push requests. */
    keySetUrl: string;
    /** The email of the service account that the push subscription authenticates as. */
    pushServiceAccount: string;
};

const TOKEN_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const SUBSCRIPTION_PRODUCT_TYPE = 1;

const pushSchema = z.object({ message: z.object({ data: z.base64() }) });
const notificationSchema = z.object({
    packageName: z.string(),
    eventTimeMillis: z.coerce.number(),
    subscriptionNotification: z.object({ purchaseToken: z.string() }).optional(),
    oneTimeProductNotification: z.object({ purchaseToken: z.string(), sku: z.string() }).optional(),
    voidedPurchaseNotification: z
        .object({ purchaseToken: z.string(), orderId: z.string(), productType: z.number() })
        .optional(),
});

/** Verifies purchase tokens with the Google Play Developer API, and real-time notifications that Pub/Sub pushes. */
export const createGoogleVerifier = (config: GoogleConfig): PurchaseVerifier => {
    const keySet = createRemoteJWKSet(new URL(config.keySetUrl));

    const authenticatePush = async (authorization = ''): Promise<void> => {
        const { payload } = await jwtVerify(authorization.replace(/^Bearer /, ''), keySet, {
            algorithms: ['RS256'],
            issuer: TOKEN_ISSUERS,
            audience: config.packageName,
        }).catch((error: unknown) => {
            throw new DomainError('invalid_receipt', `push token was refused: ${String(error)}`, { cause: error });
        });
        if (payload.email !== config.pushServiceAccount || payload.email_verified !== true) {
            throw new DomainError('invalid_receipt', `push token email ${payload.email} is not pushServiceAccount`);
        }
    };

    return {
        verifyReceipt: ({ productId, receipt: token }) =>
            isSubscriptionProduct(productId)
                ? fetchSubscriptionReport(config, token)
                : fetchPackReport(config, { productId, token }),
        verifyNotification: async ({ body, authorization }) => {
            await authenticatePush(authorization);
            const json = Buffer.from(parseStoreData(pushSchema, body).message.data, 'base64').toString();
            const {
                packageName,
                eventTimeMillis,
                subscriptionNotification: subscription,
                oneTimeProductNotification: pack,
                voidedPurchaseNotification: voided,
            } = parseStoreData(notificationSchema, JSON.parse(json));
            if (packageName !== config.packageName) {
                throw new DomainError('invalid_receipt', `packageName ${packageName} is not ${config.packageName}`);
            }

            if (subscription) return fetchSubscriptionReport(config, subscription.purchaseToken);
            if (pack) return fetchPackReport(config, { productId: pack.sku, token: pack.purchaseToken });
            if (!voided) return EMPTY_REPORT;
            const transactionId =
                voided.productType === SUBSCRIPTION_PRODUCT_TYPE ? voided.orderId : voided.purchaseToken;
            return { purchase: null, refund: { transactionId, isRefunded: true, changedAt: eventTimeMillis } };
        },
    };
};
