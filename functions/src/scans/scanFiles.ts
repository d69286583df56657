import { compact } from 'es-toolkit';

import { DomainError } from '@/domain/errors/DomainError';
import type { ScanUpload } from '@/domain/operations/scanOperations';
import {
    CAPTURE_CONTENT_TYPE,
    getCaptureFileName,
    getModelFileName,
    MODEL_CONTENT_TYPE,
} from '@/domain/pendingScans/files';
import { assertScanByteSizes } from '@/domain/pendingScans/assertScanByteSizes';
import type { Scan } from '@/domain/records/scan';
import { parseCapture } from '@/domain/scans/parseCapture';

import { assertStorageAvailable } from '../media/assertStorageAvailable';
import type { ObjectStore } from '../media/ObjectStore';
import { processUpload } from '../media/processUpload';
import type { OperationContext } from '../operations/types';
import { assertUsdz } from './assertUsdz';

export type ScanFiles = Pick<Scan, 'captureKey' | 'modelKey' | 'byteSize' | 'roomData'>;

type StoreOptions = { keyPrefix: string; captureUpload: ScanUpload; modelUpload: ScanUpload | null };

const readUpload = async (objectStore: ObjectStore, { key, byteSize }: ScanUpload): Promise<Buffer> => {
    const storedByteSize = await objectStore.getByteSize(key);
    if (storedByteSize !== byteSize) {
        throw new DomainError('upload_failed', `key ${key} has ${storedByteSize} bytes, expected ${byteSize}`);
    }
    return objectStore.read(key);
};

const copyVerifiedUploads = async (
    objectStore: ObjectStore,
    { keyPrefix, captureUpload, modelUpload }: StoreOptions,
): Promise<Omit<ScanFiles, 'byteSize'>> => {
    const captureBytes = await readUpload(objectStore, captureUpload);
    const roomData = parseCapture(captureBytes.toString('utf8'));

    let modelKey: string | null = null;
    if (modelUpload !== null) {
        const modelBytes = await readUpload(objectStore, modelUpload);
        assertUsdz(modelBytes);
        modelKey = keyPrefix + getModelFileName();
        await objectStore.write(modelKey, modelBytes, MODEL_CONTENT_TYPE);
    }

    const captureKey = keyPrefix + getCaptureFileName();
    await objectStore.write(captureKey, captureBytes, CAPTURE_CONTENT_TYPE);
    return { captureKey, modelKey, roomData };
};

/** Verifies the uploads, derives `roomData` from the JSON, and copies both files under `keyPrefix`. */
export const storeScanFiles = async (context: OperationContext, options: StoreOptions): Promise<ScanFiles> => {
    const captureByteSize = options.captureUpload.byteSize;
    const modelByteSize = options.modelUpload?.byteSize ?? 0;
    const byteSize = captureByteSize + modelByteSize;
    assertScanByteSizes({ captureByteSize, modelByteSize });
    await assertStorageAvailable(context, byteSize);

    return { ...(await processUpload(() => copyVerifiedUploads(context.objectStore, options))), byteSize };
};

export const getScanFileKeys = ({ captureKey, modelKey }: ScanFiles): string[] => compact([captureKey, modelKey]);
