import { warn } from 'firebase-functions/logger';
import { onRequest, type HttpsFunction } from 'firebase-functions/v2/https';

import { getErrorCode } from '@/domain/errors/DomainError';
import type { Store } from '@/domain/records/billing';

import type { Dependencies } from '../dependencies';
import { applyStoreReport } from './applyStoreReport';
import type { NotificationRequest } from './PurchaseVerifier';

export const handleStoreNotification = async (
    { firestore, purchaseVerifiers }: Pick<Dependencies, 'firestore' | 'purchaseVerifiers'>,
    store: Store,
    request: NotificationRequest,
): Promise<void> => {
    await applyStoreReport(firestore, store, await purchaseVerifiers[store].verifyNotification(request));
};

/** Any status but 200 makes the store send the notification again. */
export const createStoreNotificationEndpoint = (getDependencies: () => Dependencies, store: Store): HttpsFunction =>
    onRequest(async ({ body, headers: { authorization } }, response) => {
        try {
            await handleStoreNotification(getDependencies(), store, { body, authorization });
            response.sendStatus(200);
        } catch (error) {
            warn(`notification from store ${store} was not applied`, error);
            response.sendStatus(getErrorCode(error) === 'invalid_receipt' ? 400 : 500);
        }
    });
