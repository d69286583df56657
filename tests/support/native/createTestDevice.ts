import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import { createFakeBilling } from '@/dev/billing/createFakeBilling';
import { createEmulatorFirebase } from '@/dev/services/createEmulatorFirebase';
import { createFakePlatformSignIn } from '@/dev/services/createFakePlatformSignIn';
import { createFakeRoomScanner } from '@/dev/services/createFakeRoomScanner';
import { getStackAddress } from '@/dev/stack/environment';
import { createHttpMediaStore } from '@/services/createHttpMediaStore';

import { TEST_PASSWORD } from '../fixtures/accounts';
import { createMemoryDeviceStorage, readUri } from './createMemoryDeviceStorage';

const firebaseApps = [];

afterAll(() => Promise.all(firebaseApps.map((app) => deleteApp(app))));

const createSwitchableConnectivity = () => {
    const listeners = new Set();
    let isConnected = true;
    return {
        subscribe: (listener) => {
            listeners.add(listener);
            listener(isConnected);
            return () => listeners.delete(listener);
        },
        setConnected: (isNowConnected) => {
            isConnected = isNowConnected;
            listeners.forEach((listener) => listener(isConnected));
        },
    };
};

const uploadFile = async (url, { uri, contentType }) => {
    const request = { method: 'PUT', headers: { 'Content-Type': contentType }, body: await readUri(uri) };
    return (await fetch(url, request)).status;
};

/**
 * The services of one device, connected to the emulators and signed in as `user` if one is given. Rendering the same
 * device twice is a restart. `connectivity.setConnected(false)` is airplane mode. `ports` replaces emulator ports.
 */
export const createTestDevice = async ({ deviceClass, user = null, ports = {}, ...overrides }) => {
    const stackAddress = getStackAddress();
    const address = { ...stackAddress, ports: { ...stackAddress.ports, ...ports } };
    const firebase = createEmulatorFirebase(address, { persistence: inMemoryPersistence }, randomUUID());
    firebaseApps.push(firebase.auth.app);
    if (user !== null) await signInWithEmailAndPassword(firebase.auth, user.email, TEST_PASSWORD);

    const deviceStorage = createMemoryDeviceStorage();
    return {
        billing: createFakeBilling({ firebase, deviceClass, deviceStorage }),
        connectivity: createSwitchableConnectivity(),
        deviceClass,
        deviceStorage,
        fileExporter: {
            shareFile: jest.fn(async () => {}),
            shareText: jest.fn(async () => {}),
            sharePdf: jest.fn(async () => {}),
            shareMessage: jest.fn(async () => {}),
            readDataUri: async ({ contentType }) => `data:${contentType};base64,`,
            clear: jest.fn(async () => {}),
        },
        firebase,
        imageCache: { getUri: (_storageKey, getRemoteUrl) => getRemoteUrl(), clear: jest.fn(async () => {}) },
        mediaStore: createHttpMediaStore({ firebase, deviceClass }, uploadFile),
        pageExit: null,
        platformSignIn: createFakePlatformSignIn(firebase.auth),
        roomScanner: createFakeRoomScanner(deviceStorage, { hasSensor: false }),
        ...overrides,
    };
};
