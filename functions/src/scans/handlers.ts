import type { SCAN_OPERATIONS } from '@/domain/operations/scanOperations';

import { addActivityEvent } from '../activity/addActivityEvent';
import { runTransaction, updateRecord } from '../database/writeRecords';
import { assertOwner, getMembership, getWorkspaceRecord } from '../operations/access';
import { deleteOwnRecord } from '../operations/deleteOwnRecord';
import type { OperationHandler, OperationHandlers } from '../operations/types';
import { findSavedScan, saveScan } from './saveScan';
import { getScanFileKeys } from './scanFiles';

const renameScan: OperationHandler<'renameScan'> = ({ firestore, userId }, { workspaceId, scanId: id, name }) =>
    runTransaction(firestore, async (scope) => {
        const scan = await getWorkspaceRecord(scope, 'scans', { workspaceId, id });
        assertOwner(scan, userId);
        if (scan.name === name) return null;

        const actor = await getMembership(scope, { workspaceId, userId });
        updateRecord(scope, 'scans', { id, name });
        addActivityEvent(scope, {
            actor,
            type: 'scan_renamed',
            targetId: id,
            targetName: name,
            projectId: scan.projectId,
        });
        return null;
    });

const deleteScan: OperationHandler<'deleteScan'> = async (context, { workspaceId, scanId }) => {
    await deleteOwnRecord(context, 'scans', {
        workspaceId,
        id: scanId,
        describeDeletion: ({ name, projectId }) => ({ type: 'scan_deleted', targetName: name, projectId }),
        getFileKeys: getScanFileKeys,
    });
    return null;
};

export const SCAN_HANDLERS: OperationHandlers<typeof SCAN_OPERATIONS> = {
    findSavedScan,
    saveScan,
    renameScan,
    deleteScan,
};
