import { getErrorCode } from '@/domain/errors/DomainError';
import type { ErrorCode } from '@/domain/errors/errorMessages';
import type { PickedPhoto, Services } from '@/services/types';

import type { ProjectScope } from '../queries/projectQueries';
import { uploadPhoto } from './uploadPhoto';

/** The share of a photo's progress that its upload makes up. The server's processing is the rest. */
const UPLOAD_SHARE = 0.9;

type PhotoImportState =
    | { status: 'waiting' | 'added' }
    | { status: 'importing'; fraction: number }
    | { status: 'failed'; errorCode: ErrorCode };

export type PhotoImport = { assetId: string; photo: PickedPhoto; state: PhotoImportState };

type ImportPhotosOptions = ProjectScope & {
    userId: string;
    imports: PhotoImport[];
    signal: AbortSignal;
    onStateChange: (assetId: string, state: PhotoImportState) => void;
};

/** Imports one photo at a time, which bounds memory. A failure is reported for its photo, and the rest continue. */
export const importPhotos = async (
    services: Services,
    { imports, onStateChange, ...options }: ImportPhotosOptions,
): Promise<void> => {
    imports.forEach(({ assetId }) => onStateChange(assetId, { status: 'waiting' }));

    for (const { assetId, photo } of imports) {
        const onProgress = (fraction: number): void =>
            onStateChange(assetId, { status: 'importing', fraction: fraction * UPLOAD_SHARE });
        try {
            onProgress(0);
            const file = await photo.prepare();
            if (options.signal.aborted) return;
            await uploadPhoto(services, { ...options, assetId, file, onProgress });
            onStateChange(assetId, { status: 'added' });
        } catch (error) {
            onStateChange(assetId, { status: 'failed', errorCode: getErrorCode(error) });
        }
        if (options.signal.aborted) return;
    }
};
