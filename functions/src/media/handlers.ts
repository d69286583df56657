import { memoize, sumBy } from 'es-toolkit';

import type { MEDIA_OPERATIONS } from '@/domain/operations/mediaOperations';
import { CATALOG_PREFIX, getUploadPrefix, getWorkspaceIdOfKey } from '@/domain/storageKeys';

import { assertOwnUpload, findMembership } from '../operations/access';
import type { OperationHandler, OperationHandlers } from '../operations/types';
import { assertStorageAvailable } from './assertStorageAvailable';

/** Uploads count toward the storage limit until they are committed or deleted. */
const signUploadUrl: OperationHandler<'signUploadUrl'> = async (context, upload) => {
    const { objectStore, userId } = context;
    assertOwnUpload(upload.key, userId);
    const otherUploads = (await objectStore.list(getUploadPrefix(userId))).filter(({ key }) => key !== upload.key);
    await assertStorageAvailable(
        context,
        sumBy([upload, ...otherUploads], ({ byteSize }) => byteSize),
    );
    return { url: await objectStore.signUploadUrl(upload) };
};

const signDownloadUrls: OperationHandler<'signDownloadUrls'> = async (context, { keys }) => {
    const isMember = memoize(
        async (workspaceId: string) =>
            (await findMembership(context, { workspaceId, userId: context.userId })) !== null,
    );
    const signIfReadable = async (key: string): Promise<string | null> => {
        const workspaceId = getWorkspaceIdOfKey(key);
        const isReadable = workspaceId === null ? key.startsWith(CATALOG_PREFIX) : await isMember(workspaceId);
        return isReadable ? context.objectStore.signDownloadUrl(key) : null;
    };
    return { urls: await Promise.all(keys.map(signIfReadable)) };
};

const deleteUpload: OperationHandler<'deleteUpload'> = async ({ objectStore, userId }, { key }) => {
    assertOwnUpload(key, userId);
    await objectStore.delete(key);
    return null;
};

export const MEDIA_HANDLERS: OperationHandlers<typeof MEDIA_OPERATIONS> = {
    signUploadUrl,
    signDownloadUrls,
    deleteUpload,
};
