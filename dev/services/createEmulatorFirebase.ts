import { connectAuthEmulator, type Dependencies as AuthOptions } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebase } from '@/services/createFirebase';
import type { FirebaseServices } from '@/services/types';

import { DEV_PROJECT_ID, type StackAddress } from '../stack/addresses';

export const createEmulatorFirebase = (
    { host, ports }: StackAddress,
    authOptions: AuthOptions,
    appName?: string,
): FirebaseServices => {
    const options = { projectId: DEV_PROJECT_ID, apiKey: 'emulator' };
    const firebase = createFirebase({ options, authOptions, appName });
    connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
    connectFunctionsEmulator(firebase.functions, host, ports.functions);
    return firebase;
};
