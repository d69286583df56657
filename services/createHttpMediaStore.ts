import DataLoader from 'dataloader';

import { callOperation } from '@/api/callOperation';
import { DomainError } from '@/domain/errors/DomainError';
import { MAX_KEYS_PER_SIGNING_CALL } from '@/domain/limits';

import type { Backend, LocalFile, MediaStore, TransferOptions } from './types';

/**
 * An upload is aborted after this many consecutive checks without progress. It is not one timeout, because iOS
 * continues an upload while the app is suspended, and an overdue timer can fire before the progress is reported.
 */
const MAX_STALLED_CHECK_COUNT = 12;
const STALL_CHECK_INTERVAL_MS = 5000;

/** PUTs `file` to `url` and resolves to the HTTP status, whatever it is. */
export type UploadFile = (url: string, file: LocalFile, options: TransferOptions) => Promise<number>;

const uploadUnlessStalled = async (
    upload: (options: TransferOptions) => Promise<number>,
    { onProgress, signal }: TransferOptions,
): Promise<number> => {
    if (signal?.aborted) throw new DomainError('upload_failed', 'signal was aborted before the upload started');

    const controller = new AbortController();
    const abortUpload = (): void => controller.abort();
    let stalledCheckCount = 0;
    const stallTimer = setInterval(() => {
        stalledCheckCount += 1;
        if (stalledCheckCount === MAX_STALLED_CHECK_COUNT) abortUpload();
    }, STALL_CHECK_INTERVAL_MS);
    signal?.addEventListener('abort', abortUpload);
    try {
        return await upload({
            signal: controller.signal,
            onProgress: (fraction) => {
                stalledCheckCount = 0;
                onProgress?.(fraction);
            },
        });
    } catch (error) {
        throw new DomainError('unreachable', 'upload got no response', { cause: error });
    } finally {
        clearInterval(stallTimer);
        signal?.removeEventListener('abort', abortUpload);
    }
};

export const createHttpMediaStore = (backend: Backend, uploadFile: UploadFile): MediaStore => {
    const urlLoader = new DataLoader<string, string>(
        async (keys) => {
            const { urls } = await callOperation(backend, 'signDownloadUrls', { keys: [...keys] });
            return urls.map((url, index) => url ?? new DomainError('not_found', `key ${keys[index]} is not readable`));
        },
        // URLs expire, so none is cached. The delay gathers the images of one screen into one call.
        { cache: false, maxBatchSize: MAX_KEYS_PER_SIGNING_CALL, batchScheduleFn: (send) => setTimeout(send, 16) },
    );

    return {
        put: async (key, file, options = {}) => {
            const { contentType, byteSize } = file;
            const { url } = await callOperation(backend, 'signUploadUrl', { key, contentType, byteSize });
            const status = await uploadUnlessStalled((transfer) => uploadFile(url, file, transfer), options);
            if (status < 200 || status >= 300) {
                throw new DomainError('upload_failed', `PUT of key ${key} returned status ${status}`);
            }
        },
        getUrl: (key) => urlLoader.load(key),
        delete: async (key) => {
            await callOperation(backend, 'deleteUpload', { key });
        },
    };
};
