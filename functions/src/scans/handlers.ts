import type { SCAN_OPERATIONS } from '@/domain/operations/scanOperations';
import type { Membership } from '@/domain/records/membership';
import type { Scan } from '@/domain/records/scan';

import { deleteRecord, runTransaction, updateRecord, type TransactionScope } from '../database/writeRecords';
import { assertOwner, getMembership, getWorkspaceRecord } from '../operations/access';
import type { OperationHandler, OperationHandlers } from '../operations/types';
import { recordScanActivity } from './recordScanActivity';
import { saveScan } from './saveScan';
import { deleteScanFiles } from './scanFiles';

const getOwnScan = async (
    scope: TransactionScope,
    { userId, workspaceId, scanId }: { userId: string; workspaceId: string; scanId: string },
): Promise<{ scan: Scan; actor: Membership }> => {
    const scan = await getWorkspaceRecord(scope, 'scans', { workspaceId, id: scanId });
    assertOwner(scan, userId);
    return { scan, actor: await getMembership(scope, { workspaceId, userId }) };
};

const renameScan: OperationHandler<'renameScan'> = ({ firestore, userId }, { name, ...reference }) =>
    runTransaction(firestore, async (scope) => {
        const { scan, actor } = await getOwnScan(scope, { ...reference, userId });
        if (scan.name === name) return null;
        updateRecord(scope, 'scans', { id: scan.id, name });
        recordScanActivity(scope, { type: 'scan_renamed', actor, scan: { ...scan, name } });
        return null;
    });

const deleteScan: OperationHandler<'deleteScan'> = async ({ firestore, objectStore, userId }, reference) => {
    const deletedScan = await runTransaction(firestore, async (scope) => {
        const { scan, actor } = await getOwnScan(scope, { ...reference, userId });
        deleteRecord(scope, 'scans', scan.id);
        recordScanActivity(scope, { type: 'scan_deleted', actor, scan });
        return scan;
    });
    await deleteScanFiles(objectStore, deletedScan);
    return null;
};

export const SCAN_HANDLERS: OperationHandlers<typeof SCAN_OPERATIONS> = { saveScan, renameScan, deleteScan };
