import { z } from 'zod';

import type { Store } from '@/domain/records/billing';

import { getRequiredSetting, parseSetting } from '../settings';
import { createAppleVerifier } from './apple/createAppleVerifier';
import { certificateSchema } from './apple/verifySignedData';
import { connectToGooglePlay } from './google/connectToGooglePlay';
import { createGoogleVerifier } from './google/createGoogleVerifier';
import type { PurchaseVerifier } from './PurchaseVerifier';

/** `applicationId` is the bundle id in the App Store and the package name in Google Play. */
export const createPurchaseVerifiers = (applicationId: string): Record<Store, PurchaseVerifier> => ({
    apple: createAppleVerifier({
        bundleId: applicationId,
        appAppleId: parseSetting('LINTEL_APPLE_APP_ID', z.coerce.number().int().positive()),
        rootCertificate: parseSetting('LINTEL_APPLE_ROOT_CERTIFICATE', certificateSchema),
    }),
    google: createGoogleVerifier({
        ...connectToGooglePlay(),
        packageName: applicationId,
        pushServiceAccount: getRequiredSetting('LINTEL_GOOGLE_PUSH_SERVICE_ACCOUNT'),
    }),
});
