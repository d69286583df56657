import {
    getCaptureFileName,
    getModelFileName,
    getPendingScanDirectory,
    getPendingScanPath,
    getRoomStem,
    listRoomNumbers,
    MANIFEST_FILE_NAME,
    type PendingScanReference,
} from '@/domain/pendingScans/files';
import type { DeviceStorage } from '@/services/types';

import { readManifest, writeManifest } from './manifestFile';

type RoomMove = { source: PendingScanReference; target: PendingScanReference; roomNumber: number };

/** The JSON is copied last and removed first, so a move that is interrupted at any step is repeated in full. */
const moveRoomToCapture = async (
    deviceStorage: DeviceStorage,
    { source, target, roomNumber }: RoomMove,
): Promise<void> => {
    const getSourcePath = (getFileName: (stem: string) => string): string =>
        getPendingScanPath(source, getFileName(getRoomStem(roomNumber)));

    for (const getFileName of [getModelFileName, getCaptureFileName]) {
        const file = await deviceStorage.getFile(getSourcePath(getFileName));
        if (file !== null) await deviceStorage.saveFile(getPendingScanPath(target, getFileName()), file.uri);
    }
    await deviceStorage.remove(getSourcePath(getCaptureFileName));
    await deviceStorage.remove(getSourcePath(getModelFileName));
};

/**
 * Completes a directory that a killed app or a failed merge left without a whole capture: each finished room becomes
 * a scan of its own, and a directory in which nothing was captured is removed. Never call it during that capture.
 */
export const recoverCapture = async (deviceStorage: DeviceStorage, source: PendingScanReference): Promise<void> => {
    const directory = getPendingScanDirectory(source);
    const fileNames = await deviceStorage.listDirectory(directory);
    if (fileNames.includes(getCaptureFileName())) return;
    if (fileNames.every((fileName) => fileName === MANIFEST_FILE_NAME)) return deviceStorage.remove(directory);

    const [firstRoomNumber, ...otherRoomNumbers] = listRoomNumbers(fileNames);
    const manifest = await readManifest(deviceStorage, source);
    for (const roomNumber of otherRoomNumbers) {
        const target = { ...source, localId: `${source.localId}-${roomNumber}` };
        await writeManifest(deviceStorage, target, manifest);
        await moveRoomToCapture(deviceStorage, { source, target, roomNumber });
    }
    // Last, because a whole capture in `source` marks its recovery as finished.
    if (firstRoomNumber !== undefined) {
        await moveRoomToCapture(deviceStorage, { source, target: source, roomNumber: firstRoomNumber });
    }
};
