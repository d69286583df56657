import { createHash, randomUUID } from 'node:crypto';

import { compact } from 'es-toolkit';

import type { OperationInput } from '@/domain/operations/operations';
import { isRoleAllowed } from '@/domain/permissions';
import type { FileDeletion } from '@/domain/records/cleanup';
import type { Scan } from '@/domain/records/scan';
import { getProjectPrefix } from '@/domain/storageKeys';

import { addActivityEvent } from '../activity/addActivityEvent';
import { addFileDeletion, completeFileDeletions } from '../cleanup/fileDeletions';
import { findRecord, listRecords } from '../database/readRecords';
import {
    createRecord,
    deleteRecord,
    runTransaction,
    updateRecord,
    type TransactionScope,
} from '../database/writeRecords';
import { deleteObjects, deleteObjectsUnder } from '../media/deleteObjects';
import { assertOwnUpload, getMembership, getOpenProject } from '../operations/access';
import type { OperationContext, OperationHandler } from '../operations/types';
import { getScanFileKeys, storeScanFiles } from './scanFiles';

/** Includes the user, so that one user's `localId` can never name another user's scan. */
const deriveScanId = (...parts: [userId: string, projectId: string, localId: string]): string =>
    createHash('sha256').update(parts.join('/')).digest('hex').slice(0, 32);

/**
 * The records of this capture in other projects. One exists when a reply was lost and the user then moved the scan.
 * A record in a workspace where the user may no longer write is left to that workspace.
 */
const listSupersededScans = async (scope: TransactionScope, { ownerId, localId }: Scan): Promise<Scan[]> => {
    const earlierScans = await listRecords(scope, 'scans', { ownerId, localId });
    if (earlierScans.length === 0) return [];

    const memberships = await listRecords(scope, 'memberships', { userId: ownerId });
    return earlierScans.filter((scan) =>
        memberships.some(
            ({ workspaceId, role }) => workspaceId === scan.workspaceId && isRoleAllowed(role, 'captureScan'),
        ),
    );
};

/** Creates `scan` unless a concurrent request has done so. Resolves to the deletions of the files that it replaces. */
const commitScan = async (scope: TransactionScope, scan: Scan): Promise<FileDeletion[]> => {
    await getOpenProject(scope, scan);
    if ((await findRecord(scope, 'scans', scan.id)) !== null) return [];
    const actor = await getMembership(scope, { workspaceId: scan.workspaceId, userId: scan.ownerId });
    const supersededScans = await listSupersededScans(scope, scan);

    supersededScans.forEach(({ id }) => deleteRecord(scope, 'scans', id));
    createRecord(scope, 'scans', scan);
    updateRecord(scope, 'projects', { id: scan.projectId, updatedAt: scan.createdAt });
    addActivityEvent(scope, {
        actor,
        type: 'scan_added',
        targetId: scan.id,
        targetName: scan.name,
        projectId: scan.projectId,
    });
    return supersededScans.map((superseded) => addFileDeletion(scope, getScanFileKeys(superseded)));
};

const importScan = async (
    context: OperationContext,
    scanId: string,
    { captureUpload, modelUpload, ...fields }: OperationInput<'saveScan'>,
): Promise<void> => {
    // Each attempt has its own directory, so that no deletion of earlier files can reach the files of a later one.
    const keyPrefix = `${getProjectPrefix(fields)}scans/${randomUUID()}/`;
    try {
        const scan: Scan = {
            ...fields,
            ...(await storeScanFiles(context, { keyPrefix, captureUpload, modelUpload })),
            id: scanId,
            ownerId: context.userId,
            status: 'synced',
            deviceHasSensor: true,
            createdAt: Date.now(),
        };
        const fileDeletions = await runTransaction(context.firestore, (scope) => commitScan(scope, scan));
        await completeFileDeletions(context, fileDeletions);
    } finally {
        const storedScan = await findRecord(context, 'scans', scanId);
        if (!storedScan?.captureKey.startsWith(keyPrefix)) await deleteObjectsUnder(context.objectStore, keyPrefix);
    }
};

export const saveScan: OperationHandler<'saveScan'> = async (context, input) => {
    const { objectStore, userId } = context;
    const uploadKeys = compact([input.captureUpload.key, input.modelUpload?.key]);
    uploadKeys.forEach((key) => assertOwnUpload(key, userId));
    // Before the test for a retry: a record in a project that is being deleted must not count as stored.
    await getOpenProject(context, input);

    const scanId = deriveScanId(userId, input.projectId, input.localId);
    if ((await findRecord(context, 'scans', scanId)) === null) await importScan(context, scanId, input);

    await deleteObjects(objectStore, uploadKeys);
    return { scanId };
};

export const findSavedScan: OperationHandler<'findSavedScan'> = async (context, { projectId, localId }) => {
    const scan = await findRecord(context, 'scans', deriveScanId(context.userId, projectId, localId));
    if (scan === null) return { scanId: null };

    await getOpenProject(context, scan);
    return { scanId: scan.id };
};
