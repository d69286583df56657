import type { X509Certificate } from 'node:crypto';

import { z } from 'zod';

import { DomainError } from '@/domain/errors/DomainError';

import { parseStoreData } from '../parseStoreData';
import { EMPTY_REPORT, type PurchaseVerifier, type StoreReport, type SubscriptionState } from '../PurchaseVerifier';
import { verifySignedData } from './verifySignedData';

export type AppleConfig = { bundleId: string; appAppleId: number; rootCertificate: X509Certificate };

/** "Xcode" and "LocalTesting" are left out, because the App Store does not sign them. */
const environmentSchema = z.enum(['Production', 'Sandbox']);

const transactionSchema = z.object({
    bundleId: z.string(),
    environment: environmentSchema,
    transactionId: z.string(),
    originalTransactionId: z.string(),
    productId: z.string(),
    quantity: z.int().positive(),
    appAccountToken: z.string().toLowerCase().optional(),
    purchaseDate: z.number(),
    expiresDate: z.number().optional(),
    revocationDate: z.number().optional(),
    signedDate: z.number(),
});

const renewalSchema = z.object({ autoRenewStatus: z.number() });
const requestSchema = z.object({ signedPayload: z.string() });
const notificationSchema = z.object({
    notificationType: z.string(),
    data: z
        .object({
            environment: environmentSchema,
            appAppleId: z.number().optional(),
            signedTransactionInfo: z.string().optional(),
            signedRenewalInfo: z.string().optional(),
        })
        .optional(),
});

type AppleTransaction = z.infer<typeof transactionSchema>;
type NotificationFacts = { willRenew?: boolean | null; isRefundReversed?: boolean };

const getSubscriptionState = (transaction: AppleTransaction, willRenew: boolean | null): SubscriptionState | null => {
    const { environment, originalTransactionId, purchaseDate, expiresDate, revocationDate, signedDate } = transaction;
    if (expiresDate === undefined) return null;
    return {
        subscriptionId: `${environment}/${originalTransactionId}`,
        replacedSubscriptionId: null,
        periodStartedAt: purchaseDate,
        expiresAt: Math.min(expiresDate, revocationDate ?? expiresDate),
        willRenew,
        reportedAt: signedDate,
    };
};

const createReport = (
    transaction: AppleTransaction,
    { willRenew = null, isRefundReversed = false }: NotificationFacts = {},
): StoreReport => {
    const { environment, productId, quantity, appAccountToken, revocationDate, signedDate } = transaction;
    const transactionId = `${environment}/${transaction.transactionId}`;
    const isRefunded = revocationDate !== undefined;
    return {
        purchase: {
            transactionId,
            productId,
            quantity,
            accountToken: appAccountToken ?? null,
            isSandbox: environment === 'Sandbox',
            subscription: getSubscriptionState(transaction, willRenew),
        },
        refund: isRefunded || isRefundReversed ? { transactionId, isRefunded, changedAt: signedDate } : null,
    };
};

/** Verifies StoreKit 2 transactions and App Store Server Notifications V2, without a request to Apple. */
export const createAppleVerifier = ({ bundleId, appAppleId, rootCertificate }: AppleConfig): PurchaseVerifier => {
    const readSignedData = async <Output>(schema: z.ZodType<Output>, jws: string): Promise<Output> =>
        parseStoreData(schema, await verifySignedData(jws, rootCertificate));

    const readTransaction = async (jws: string): Promise<AppleTransaction> => {
        const transaction = await readSignedData(transactionSchema, jws);
        if (transaction.bundleId !== bundleId) {
            throw new DomainError('invalid_receipt', `bundleId ${transaction.bundleId} is not ${bundleId}`);
        }
        return transaction;
    };

    return {
        verifyReceipt: async ({ receipt }) => createReport(await readTransaction(receipt)),
        // Each notification carries its transaction's whole state, so only a reversal depends on the type.
        verifyNotification: async ({ body }) => {
            const { signedPayload } = parseStoreData(requestSchema, body);
            const { notificationType, data } = await readSignedData(notificationSchema, signedPayload);
            if (data?.signedTransactionInfo === undefined) return EMPTY_REPORT;
            if (data.environment === 'Production' && data.appAppleId !== appAppleId) {
                throw new DomainError('invalid_receipt', `appAppleId ${data.appAppleId} is not ${appAppleId}`);
            }

            const renewal = data.signedRenewalInfo ? await readSignedData(renewalSchema, data.signedRenewalInfo) : null;
            return createReport(await readTransaction(data.signedTransactionInfo), {
                willRenew: renewal && renewal.autoRenewStatus === 1,
                isRefundReversed: notificationType === 'REFUND_REVERSED',
            });
        },
    };
};
