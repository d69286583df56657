import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Dependencies as AuthOptions } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { findSetting, getRequiredSetting } from './settings';
import type { FirebaseServices } from './types';

type CreateFirebaseOptions = { options: FirebaseOptions; authOptions: AuthOptions; appName?: string };

export const getConfiguredFirebaseOptions = (): FirebaseOptions => ({
    apiKey: getRequiredSetting('LINTEL_FIREBASE_API_KEY'),
    authDomain: getRequiredSetting('LINTEL_FIREBASE_AUTH_DOMAIN'),
    projectId: getRequiredSetting('LINTEL_FIREBASE_PROJECT_ID'),
    appId: getRequiredSetting('LINTEL_FIREBASE_APP_ID'),
});

export const createFirebase = ({ options, authOptions, appName }: CreateFirebaseOptions): FirebaseServices => {
    const app = initializeApp(options, appName);
    return {
        auth: initializeAuth(app, authOptions),
        firestore: initializeFirestore(app, {
            experimentalForceLongPolling: findSetting('LINTEL_FORCE_LONG_POLLING') === 'true',
        }),
        functions: getFunctions(app),
    };
};
