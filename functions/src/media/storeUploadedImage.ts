import { DomainError } from '@/domain/errors/DomainError';
import { assertPhotoByteSize } from '@/domain/photos/photoChecks';
import type { StoredImage } from '@/domain/records/storedImage';

import { assertOwnUpload } from '../operations/access';
import type { OperationContext } from '../operations/types';
import { assertStorageAvailable } from './assertStorageAvailable';
import { normalizeImage } from './normalizeImage';
import { processUpload } from './processUpload';
import { storeImage } from './storeImage';

/**
 * Verifies the caller's upload (owner, size, real type, pixel count, storage limit) and stores it normalized under
 * `keyPrefix`. The upload stays, so that the caller deletes it only after it has committed its document.
 */
export const storeUploadedImage = async (
    context: OperationContext,
    { uploadKey, keyPrefix }: { uploadKey: string; keyPrefix: string },
): Promise<StoredImage> => {
    const { objectStore, userId } = context;
    assertOwnUpload(uploadKey, userId);

    const byteSize = await objectStore.getByteSize(uploadKey);
    if (byteSize === null) throw new DomainError('upload_failed', `uploadKey ${uploadKey} does not exist`);
    assertPhotoByteSize(byteSize);
    await assertStorageAvailable(context, byteSize);

    return processUpload(async () =>
        storeImage(objectStore, { keyPrefix, masterBytes: await normalizeImage(await objectStore.read(uploadKey)) }),
    );
};
