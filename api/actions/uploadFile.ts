import { getUploadPrefix } from '@/domain/storageKeys';
import type { LocalFile, Services, TransferOptions } from '@/services/types';

type UploadOptions = TransferOptions & {
    userId: string;
    /** A retry passes the same id, so that it replaces the earlier upload, which counts toward the storage limit. */
    uploadId: string;
    file: LocalFile;
};

/** Uploads `file`, and resolves to its key for the operation that will commit it. */
export const uploadFile = async (
    { mediaStore }: Services,
    { userId, uploadId, file, ...options }: UploadOptions,
): Promise<string> => {
    const uploadKey = getUploadPrefix(userId) + uploadId;
    await mediaStore.put(uploadKey, file, options);
    return uploadKey;
};
