import { DeviceType, deviceType } from 'expo-device';

import { loadStoreClient } from '@/modules/store-billing';

import { createStoreBilling } from '../billing/createStoreBilling';
import { createHttpMediaStore } from '../createHttpMediaStore';
import { createPhotoImporter } from '../createPhotoImporter';
import type { FirebaseServices, Services } from '../types';
import { createNativeConnectivity } from './createNativeConnectivity';
import { createNativeDeviceStorage } from './createNativeDeviceStorage';
import { createNativeFileExporter } from './createNativeFileExporter';
import { createNativeImageCache } from './createNativeImageCache';
import { createNativePlatformSignIn } from './createNativePlatformSignIn';
import { createNativeRoomScanner } from './createNativeRoomScanner';
import { uploadNativeFile } from './files';
import { pickNativePhotos } from './pickNativePhotos';

export const createNativeServices = (firebase: FirebaseServices): Services => {
    const deviceClass = deviceType === DeviceType.TABLET || deviceType === DeviceType.DESKTOP ? 'tablet' : 'phone';
    return {
        billing: createStoreBilling({ firebase, deviceClass }, loadStoreClient()),
        connectivity: createNativeConnectivity(),
        deviceClass,
        deviceStorage: createNativeDeviceStorage(),
        fileExporter: createNativeFileExporter(),
        firebase,
        imageCache: createNativeImageCache(),
        mediaStore: createHttpMediaStore({ firebase, deviceClass }, uploadNativeFile),
        pageExit: null,
        photoImporter: createPhotoImporter(pickNativePhotos),
        platformSignIn: createNativePlatformSignIn(firebase.auth),
        roomScanner: createNativeRoomScanner(),
    };
};
