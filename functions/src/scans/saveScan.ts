import { createHash } from 'node:crypto';

import { compact } from 'es-toolkit';

import { getErrorCode } from '@/domain/errors/DomainError';
import { isRoleAllowed } from '@/domain/permissions';
import type { Scan } from '@/domain/records/scan';
import { getProjectPrefix } from '@/domain/storageKeys';

import { addActivityEvent } from '../activity/addActivityEvent';
import { findRecord, listRecords } from '../database/readRecords';
import {
    createRecord,
    deleteRecord,
    runTransaction,
    updateRecord,
    type TransactionScope,
} from '../database/writeRecords';
import { deleteObjects } from '../media/deleteObjects';
import { assertOwnUpload, getMembership, getOpenProject } from '../operations/access';
import type { OperationHandler } from '../operations/types';
import { deleteScanFiles, storeScanFiles } from './scanFiles';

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

/** Creates `scan` unless a concurrent request has done so. Resolves to the records that it replaces. */
const commitScan = async (scope: TransactionScope, scan: Scan): Promise<Scan[]> => {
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
    return supersededScans;
};

export const saveScan: OperationHandler<'saveScan'> = async (context, { captureUpload, modelUpload, ...fields }) => {
    const { firestore, objectStore, userId } = context;
    const uploadKeys = compact([captureUpload.key, modelUpload?.key]);
    uploadKeys.forEach((key) => assertOwnUpload(key, userId));
    // Before the test for a retry: a record in a project that is being deleted must not count as stored.
    await getOpenProject(context, fields);

    const scanId = deriveScanId(userId, fields.projectId, fields.localId);
    if ((await findRecord(context, 'scans', scanId)) === null) {
        const keyPrefix = `${getProjectPrefix(fields)}scans/${scanId}/`;
        const scan: Scan = {
            ...fields,
            ...(await storeScanFiles(context, { keyPrefix, captureUpload, modelUpload })),
            id: scanId,
            ownerId: userId,
            status: 'synced',
            deviceHasSensor: true,
            createdAt: Date.now(),
        };
        try {
            const supersededScans = await runTransaction(firestore, (scope) => commitScan(scope, scan));
            await Promise.all(supersededScans.map((superseded) => deleteScanFiles(objectStore, superseded)));
        } catch (error) {
            // After any other error, a concurrent request may have committed these same keys.
            if (getErrorCode(error) === 'project_unavailable') await deleteScanFiles(objectStore, scan);
            throw error;
        }
    }

    await deleteObjects(objectStore, uploadKeys);
    return { scanId };
};
