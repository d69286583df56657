import { randomUUID } from 'expo-crypto';

import { DomainError } from '@/domain/errors/DomainError';
import { getPendingScanDirectory } from '@/domain/pendingScans/files';
import { createManifest, type PendingScan, type ScanDestination } from '@/domain/pendingScans/pendingScan';
import type { RoomScanner } from '@/services/types';

import type { LiveQueryScope } from '../live/liveQueryOptions';
import { loadPendingScans } from './loadPendingScans';
import { writeManifest } from './manifestFile';
import { changeListedScans, getPendingScansOptions } from './pendingScanList';

/**
 * Runs the live capture and resolves to the drafts that it left on disk: none when it was canceled, and one for each
 * room when the rooms could not be merged.
 */
export const captureScans = async (
    scope: LiveQueryScope,
    { roomScanner, destination }: { roomScanner: RoomScanner; destination: ScanDestination },
): Promise<PendingScan[]> => {
    const { deviceStorage, queryClient, userId } = scope;
    if (!(await roomScanner.requestCameraAccess())) throw new DomainError('camera_denied', 'camera access is denied');

    // The first load recovers unfinished directories, so it has to end before this capture creates one.
    await queryClient.ensureQueryData(getPendingScansOptions(scope));

    const reference = { userId, localId: randomUUID() };
    await writeManifest(deviceStorage, reference, createManifest(destination));
    const [outcome] = await Promise.allSettled([roomScanner.captureRooms(getPendingScanDirectory(reference))]);

    const drafts = await loadPendingScans(deviceStorage, { userId, idPrefix: reference.localId });
    changeListedScans(scope, (scans) => [...scans, ...drafts]);
    if (outcome.status === 'rejected' && drafts.length === 0) {
        throw new DomainError('capture_failed', 'captureRooms failed and wrote no room', { cause: outcome.reason });
    }
    return drafts;
};
