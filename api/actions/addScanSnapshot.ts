import { getCacheDirectory } from '@/domain/devicePaths';
import type { Scan } from '@/domain/records/scan';
import type { Services } from '@/services/types';

import { uploadPhoto } from './uploadPhoto';

type ScanSnapshot = { userId: string; scan: Scan; assetId: string; jpegDataUri: string };

/** Adds a picture of the scan's 3D view to its project as a photo. */
export const addScanSnapshot = async (
    services: Services,
    { userId, scan, assetId, jpegDataUri }: ScanSnapshot,
): Promise<void> => {
    const { deviceStorage } = services;
    const { id: sourceScanId, workspaceId, projectId } = scan;
    const path = `${getCacheDirectory(userId)}/snapshots/${assetId}.jpg`;
    try {
        await deviceStorage.saveFile(path, jpegDataUri);
        const file = await deviceStorage.getFile(path);
        if (file === null) throw new Error(`snapshot file ${path} is missing after saveFile`);
        await uploadPhoto(services, { userId, workspaceId, projectId, assetId, sourceScanId, file });
    } finally {
        await deviceStorage.remove(path);
    }
};
