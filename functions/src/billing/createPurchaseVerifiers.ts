import { X509Certificate } from 'node:crypto';

import type { Store } from '@/domain/records/billing';

import { getSetting } from '../settings';
import { createAppleVerifier } from './apple/createAppleVerifier';
import { connectToGooglePlay } from './google/connectToGooglePlay';
import { createGoogleVerifier } from './google/createGoogleVerifier';
import type { PurchaseVerifier } from './PurchaseVerifier';

const parseSetting = <Value>(settingName: string, parse: (text: string) => Value): Value => {
    const text = getSetting(settingName);
    try {
        return parse(text);
    } catch (error) {
        throw new Error(`Setting ${settingName} is malformed`, { cause: error });
    }
};

/** `applicationId` is the bundle id in the App Store and the package name in Google Play. */
export const createPurchaseVerifiers = (applicationId: string): Record<Store, PurchaseVerifier> => ({
    apple: createAppleVerifier({
        bundleId: applicationId,
        appAppleId: parseSetting('LINTEL_APPLE_APP_ID', (text) => Number(BigInt(text))),
        rootCertificate: parseSetting(
            'LINTEL_APPLE_ROOT_CERTIFICATE',
            (base64) => new X509Certificate(Buffer.from(base64, 'base64')),
        ),
    }),
    google: createGoogleVerifier({
        ...connectToGooglePlay(),
        packageName: applicationId,
        pushServiceAccount: getSetting('LINTEL_GOOGLE_PUSH_SERVICE_ACCOUNT'),
    }),
});
