import { strFromU8 } from 'fflate';

import { getCaptureFileName, getModelFileName, MODEL_CONTENT_TYPE } from '@/domain/pendingScans/files';
import { parseCapture } from '@/domain/scans/parseCapture';
import type { DeviceStorage, RoomScanner } from '@/services/types';

import { encodeCapture } from '../scans/encodeCapture';
import { encodeUsdz } from '../scans/encodeUsdz';
import { FOUR_ROOM_APARTMENT, L_SHAPED_ROOM } from '../scans/layouts';

const LAYOUTS = [L_SHAPED_ROOM, FOUR_ROOM_APARTMENT];

type FakeScannerOptions = {
    hasSensor?: boolean;
    /** Denies the camera until the user has been to Settings. */
    isCameraDenied?: boolean;
    /** Cuts the JSON short, so that the app cannot read it. */
    isCaptureDamaged?: boolean;
};

const encodeModelUri = (captureText: string): string =>
    `data:${MODEL_CONTENT_TYPE};base64,${btoa(strFromU8(encodeUsdz(parseCapture(captureText)), true))}`;

/** Replays the generated captures in turn: the L-shaped room, then the four-room apartment. */
export const createFakeRoomScanner = (
    deviceStorage: DeviceStorage,
    { hasSensor = true, isCameraDenied = false, isCaptureDamaged = false }: FakeScannerOptions = {},
): RoomScanner => {
    let isCameraAllowed = !isCameraDenied;
    let captureCount = 0;

    return {
        isSupported: () => hasSensor,
        requestCameraAccess: async () => isCameraAllowed,
        openSettings: async () => {
            isCameraAllowed = true;
        },
        captureRooms: async (outputDirectory) => {
            const text = encodeCapture(LAYOUTS[captureCount % LAYOUTS.length] ?? L_SHAPED_ROOM);
            captureCount += 1;
            const writtenText = isCaptureDamaged ? text.slice(0, text.length / 2) : text;
            await deviceStorage.writeText(`${outputDirectory}/${getCaptureFileName()}`, writtenText);
            await deviceStorage.saveFile(`${outputDirectory}/${getModelFileName()}`, encodeModelUri(text));
        },
    };
};
