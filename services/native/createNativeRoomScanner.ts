import { Linking } from 'react-native';

import { Camera } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { roomScannerModule } from '@/modules/room-scanner';

import type { RoomScanner } from '../types';

const KEEP_AWAKE_TAG = 'room-capture';

export const createNativeRoomScanner = (): RoomScanner => ({
    isSupported: () => roomScannerModule?.isSupported() ?? false,
    requestCameraAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    openSettings: () => Linking.openSettings(),
    captureRooms: async (outputDirectory) => {
        if (roomScannerModule === null) throw new Error('captureRooms was called although isSupported is false');
        // A capture takes minutes without a touch, and an automatic screen lock would interrupt it.
        await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
        try {
            await roomScannerModule.captureRooms(new Directory(Paths.document, outputDirectory).uri);
        } finally {
            await deactivateKeepAwake(KEEP_AWAKE_TAG);
        }
    },
});
