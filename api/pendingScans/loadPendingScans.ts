import { without } from 'es-toolkit';

import { getErrorCode } from '@/domain/errors/DomainError';
import {
    getCaptureFileName,
    getPendingScanDirectory,
    getPendingScanPath,
    getPendingScansDirectory,
    MANIFEST_FILE_NAME,
    type PendingScanReference,
} from '@/domain/pendingScans/files';
import type { PendingScan } from '@/domain/pendingScans/pendingScan';
import { parseCapture } from '@/domain/scans/parseCapture';
import type { DeviceStorage } from '@/services/types';

import { readManifest } from './manifestFile';
import { recoverCapture } from './recoverCapture';

const readRoomData = async (
    deviceStorage: DeviceStorage,
    reference: PendingScanReference,
): Promise<Pick<PendingScan, 'roomData' | 'readErrorCode'>> => {
    try {
        const text = await deviceStorage.readText(getPendingScanPath(reference, getCaptureFileName()));
        return { roomData: parseCapture(text ?? ''), readErrorCode: null };
    } catch (error) {
        return { roomData: null, readErrorCode: getErrorCode(error) };
    }
};

const readPendingScan = async (
    deviceStorage: DeviceStorage,
    reference: PendingScanReference,
): Promise<PendingScan> => ({
    ...(await readManifest(deviceStorage, reference)),
    ...(await readRoomData(deviceStorage, reference)),
    id: reference.localId,
    fileNames: without(await deviceStorage.listDirectory(getPendingScanDirectory(reference)), MANIFEST_FILE_NAME),
    uploadFraction: null,
});

/** Recovers and reads the user's captures whose id starts with `idPrefix`. Rooms split off a capture share its id. */
export const loadPendingScans = async (
    deviceStorage: DeviceStorage,
    { userId, idPrefix = '' }: { userId: string; idPrefix?: string },
): Promise<PendingScan[]> => {
    const listReferences = async (): Promise<PendingScanReference[]> =>
        (await deviceStorage.listDirectory(getPendingScansDirectory(userId)))
            .filter((localId) => localId.startsWith(idPrefix))
            .map((localId) => ({ userId, localId }));

    for (const reference of await listReferences()) {
        // A directory that cannot be recovered now, on a full disk for example, is listed as unreadable.
        await recoverCapture(deviceStorage, reference).catch((error: unknown) =>
            console.warn(`Could not recover capture ${reference.localId}`, error),
        );
    }
    return Promise.all((await listReferences()).map((reference) => readPendingScan(deviceStorage, reference)));
};
