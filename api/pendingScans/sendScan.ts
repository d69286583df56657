import { DomainError } from '@/domain/errors/DomainError';
import type { ScanUpload } from '@/domain/operations/scanOperations';
import { getCaptureFileName, getModelFileName } from '@/domain/pendingScans/files';
import { assertScanByteSizes } from '@/domain/pendingScans/assertScanByteSizes';
import { getPendingScanName, type PendingScan } from '@/domain/pendingScans/pendingScan';
import type { LocalFile, Services } from '@/services/types';

import { uploadFile } from '../actions/uploadFile';
import { callOperation } from '../callOperation';
import { getPendingScanFile } from './getPendingScanFile';

type SendOptions = { userId: string; scan: PendingScan; onProgress: (fraction: number) => void };

/** Uploads a scan's files and commits them. Resolves to the scan record's id once the server has confirmed both. */
export const sendScan = async (services: Services, { userId, scan, onProgress }: SendOptions): Promise<string> => {
    const { id: localId, destination, capturedAt } = scan;
    if (destination === null) throw new DomainError('project_unavailable', `scan ${localId} has no destination`);

    const getFile = (fileName: string): Promise<LocalFile> =>
        getPendingScanFile(services.deviceStorage, { userId, localId }, fileName);
    const captureFile = await getFile(getCaptureFileName());
    const modelFile = scan.fileNames.includes(getModelFileName()) ? await getFile(getModelFileName()) : null;
    const modelByteSize = modelFile?.byteSize ?? 0;
    assertScanByteSizes({ captureByteSize: captureFile.byteSize, modelByteSize });
    const { workspaceId, projectId } = destination;
    const savedScan = await callOperation(services, 'findSavedScan', { projectId, localId });
    if (savedScan.scanId !== null) return savedScan.scanId;

    const totalByteCount = captureFile.byteSize + modelByteSize;

    const sendFile = async (file: LocalFile, uploadId: string, sentByteCount: number): Promise<ScanUpload> => ({
        byteSize: file.byteSize,
        key: await uploadFile(services, {
            userId,
            uploadId,
            file,
            onProgress: (fraction) => onProgress((sentByteCount + fraction * file.byteSize) / totalByteCount),
        }),
    });

    const { scanId } = await callOperation(services, 'saveScan', {
        workspaceId,
        projectId,
        localId,
        name: getPendingScanName(scan),
        capturedAt,
        captureUpload: await sendFile(captureFile, `${localId}-capture`, 0),
        modelUpload: modelFile && (await sendFile(modelFile, `${localId}-model`, captureFile.byteSize)),
    });
    return scanId;
};
