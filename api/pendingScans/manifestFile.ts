import { getPendingScanPath, MANIFEST_FILE_NAME, type PendingScanReference } from '@/domain/pendingScans/files';
import {
    createManifest,
    MANIFEST_FORMAT_VERSION,
    manifestSchema,
    type Manifest,
} from '@/domain/pendingScans/pendingScan';
import type { DeviceStorage } from '@/services/types';

import { readDeviceFile, writeDeviceFile, type DeviceFile } from '../deviceFiles';

const getManifestFile = (reference: PendingScanReference): DeviceFile<Manifest> => ({
    path: getPendingScanPath(reference, MANIFEST_FILE_NAME),
    formatVersion: MANIFEST_FORMAT_VERSION,
    schema: manifestSchema,
});

/** A missing or damaged manifest reads as a draft without a project, so that it never hides its capture. */
export const readManifest = async (deviceStorage: DeviceStorage, reference: PendingScanReference): Promise<Manifest> =>
    (await readDeviceFile(deviceStorage, getManifestFile(reference)).catch(() => null)) ?? createManifest(null);

export const writeManifest = (
    deviceStorage: DeviceStorage,
    reference: PendingScanReference,
    manifest: Manifest,
): Promise<void> => writeDeviceFile(deviceStorage, getManifestFile(reference), manifestSchema.parse(manifest));
