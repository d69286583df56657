import { getErrorCode } from '@/domain/errors/DomainError';
import type { Services } from '@/services/types';

import type { LiveQueryScope } from '../live/liveQueryOptions';
import { changeListedScan, findListedScan, removePendingScan, updatePendingScan } from './pendingScanList';
import { sendScan } from './sendScan';

/**
 * Uploads a pending scan, and removes the local copy only after the server has confirmed it. Resolves to the scan
 * record's id, or to null when this scan is already uploading or uploaded.
 */
export const uploadPendingScan = async (
    services: Services,
    scope: LiveQueryScope,
    localId: string,
): Promise<string | null> => {
    const scan = findListedScan(scope, localId);
    if (scan === undefined || scan.uploadFraction !== null) return null;

    const setUploadFraction = (uploadFraction: number | null): void =>
        changeListedScan(scope, localId, { uploadFraction });
    setUploadFraction(0);
    try {
        const scanId = await sendScan(services, { userId: scope.userId, scan, onProgress: setUploadFraction });
        await removePendingScan(scope, localId);
        return scanId;
    } catch (error) {
        await updatePendingScan(scope, localId, { status: 'failed', uploadErrorCode: getErrorCode(error) });
        throw error;
    } finally {
        setUploadFraction(null);
    }
};
