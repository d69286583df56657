import { randomUUID } from 'expo-crypto';

import { getUploadPrefix } from '@/domain/storageKeys';
import type { LocalFile, Services, TransferOptions } from '@/services/types';

/** Uploads `file` under a new key, and resolves to that key for the operation that will commit it. */
export const uploadFile = async (
    { mediaStore }: Services,
    { userId, file, ...options }: { userId: string; file: LocalFile } & TransferOptions,
): Promise<string> => {
    const uploadKey = getUploadPrefix(userId) + randomUUID();
    await mediaStore.put(uploadKey, file, options);
    return uploadKey;
};
