import { DomainError } from '@/domain/errors/DomainError';
import {
    CAPTURE_CONTENT_TYPE,
    getPendingScanPath,
    isModelFileName,
    MODEL_CONTENT_TYPE,
    type PendingScanReference,
} from '@/domain/pendingScans/files';
import type { DeviceStorage, LocalFile } from '@/services/types';

export const getPendingScanFile = async (
    deviceStorage: DeviceStorage,
    reference: PendingScanReference,
    fileName: string,
): Promise<LocalFile> => {
    const file = await deviceStorage.getFile(getPendingScanPath(reference, fileName));
    if (file === null) throw new DomainError('not_found', `scan ${reference.localId} has no file ${fileName}`);
    return { ...file, contentType: isModelFileName(fileName) ? MODEL_CONTENT_TYPE : CAPTURE_CONTENT_TYPE };
};
