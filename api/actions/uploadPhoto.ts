import type { LocalFile, Services, TransferOptions } from '@/services/types';

import { callOperation } from '../callOperation';
import type { ProjectScope } from '../queries/projectQueries';
import { uploadFile } from './uploadFile';

type UploadPhotoOptions = ProjectScope &
    TransferOptions & {
        userId: string;
        /** The new photo's id. A retry with the same id adds nothing twice. */
        assetId: string;
        /** A JPEG or PNG. */
        file: LocalFile;
        sourceScanId?: string | null;
    };

/** Uploads `file` and adds it to the project as a photo. */
export const uploadPhoto = async (
    services: Services,
    { workspaceId, projectId, assetId, sourceScanId = null, ...upload }: UploadPhotoOptions,
): Promise<void> => {
    const uploadKey = await uploadFile(services, { ...upload, uploadId: assetId });
    await callOperation(services, 'addPhoto', { workspaceId, projectId, assetId, uploadKey, sourceScanId });
};
