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

import { addFakeServices } from './services/addFakeServices';
import { createEmulatorFirebase } from './services/createEmulatorFirebase';
import { readPreviewOption } from './services/readPreviewOption';
import { getAddressOfApp } from './stack/addresses';

const createPreviewServices = (): Services =>
    addFakeServices(
        createBrowserServices({
            firebase: createEmulatorFirebase(getAddressOfApp(window.location.host), getBrowserAuthOptions()),
            deviceClass: deviceClassSchema.parse(readPreviewOption('device') ?? 'tablet'),
        }),
    );

const createDeviceServices = (): Services => {
    const address = getAddressOfApp(Constants.expoConfig?.hostUri ?? '');
    return addFakeServices(createNativeServices(createEmulatorFirebase(address, getNativeAuthOptions())));
};

const services = Platform.OS === 'web' ? createPreviewServices() : createDeviceServices();

registerRootComponent(() => <App services={services} />);
