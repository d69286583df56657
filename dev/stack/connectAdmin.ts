import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { DEV_PROJECT_ID } from './addresses';
import { getStackAddress, LOOPBACK_HOST } from './environment';

/** Connects the Admin SDK to the running emulators. Triggers fire only for `DEV_PROJECT_ID`. */
export const connectAdmin = (projectId = DEV_PROJECT_ID): { auth: Auth; firestore: Firestore } => {
    const { ports } = getStackAddress();
    process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
    process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
    // The emulators need no credentials, so the SDK must not look for a cloud metadata server.
    process.env.METADATA_SERVER_DETECTION = 'none';

    const app = getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
    return { auth: getAuth(app), firestore: getFirestore(app) };
};
