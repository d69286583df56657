import { Platform } from 'react-native';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import App from '@/App';
import { deviceClassSchema } from '@/domain/permissions';
import { createNativeServices } from '@/services/native/createNativeServices';
import { getNativeAuthOptions } from '@/services/native/nativeAuthOptions';
import '@/web/page.css';
import { getBrowserAuthOptions } from '@/web/services/browserAuthOptions';
import { createBrowserServices } from '@/web/services/createBrowserServices';
import type { Services } from '@/services/types';

import { createFakeBilling } from './billing/createFakeBilling';
import { fakeOutcomeSchema } from './billing/createFakeStoreClient';
import { addFakeServices } from './services/addFakeServices';
import { createEmulatorFirebase } from './services/createEmulatorFirebase';
import { createFakePlatformSignIn, fakeSignInOutcomeSchema } from './services/createFakePlatformSignIn';
import { createFakeRoomScanner } from './services/createFakeRoomScanner';
import { readPreviewOption } from './services/readPreviewOption';
import { getAddressOfApp } from './stack/addresses';

const createPreviewServices = (): Services => {
    const services = createBrowserServices({
        firebase: createEmulatorFirebase(getAddressOfApp(window.location.host), getBrowserAuthOptions()),
        deviceClass: deviceClassSchema.parse(readPreviewOption('device') ?? 'tablet'),
    });
    const roomScanner = createFakeRoomScanner(services.deviceStorage, {
        hasSensor: readPreviewOption('sensor') !== '0',
        isCameraDenied: readPreviewOption('camera') === 'denied',
        isCaptureDamaged: readPreviewOption('capture') === 'damaged',
    });
    const billing = createFakeBilling(services, fakeOutcomeSchema.parse(readPreviewOption('purchase') ?? 'purchased'));
    const platformSignIn = createFakePlatformSignIn(services.firebase.auth, {
        outcome: fakeSignInOutcomeSchema.parse(readPreviewOption('signIn') ?? 'authorized'),
    });
    const deviceOnlyServices = services.deviceClass === 'web' ? {} : { billing, roomScanner };
    return addFakeServices({ ...services, ...deviceOnlyServices, platformSignIn });
};

const createDeviceServices = (): Services => {
    const address = getAddressOfApp(Constants.expoConfig?.hostUri ?? '');
    const services = createNativeServices(createEmulatorFirebase(address, getNativeAuthOptions()));
    // A device that has the sensor keeps the real scanner, so that RoomPlan can be tried against the emulators.
    const roomScanner = services.roomScanner?.isSupported()
        ? services.roomScanner
        : createFakeRoomScanner(services.deviceStorage);
    return addFakeServices({
        ...services,
        roomScanner,
        billing: createFakeBilling(services),
        platformSignIn: createFakePlatformSignIn(services.firebase.auth),
    });
};

const services = Platform.OS === 'web' ? createPreviewServices() : createDeviceServices();

registerRootComponent(() => <App services={services} />);
