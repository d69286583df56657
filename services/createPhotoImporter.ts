import { DomainError } from '@/domain/errors/DomainError';
import { MAX_PHOTOS_PER_IMPORT } from '@/domain/photos/limits';
import {
    assertPhotoByteSize,
    detectPhotoFormat,
    throwUnreadableImage,
    type PhotoFormat,
} from '@/domain/photos/photoChecks';

import type { LocalFile, PhotoImporter } from './types';

export const IMPORT_JPEG_QUALITY = 0.92;

/** A file that the user picked, with the platform's means to read it. */
export type PhotoSource = {
    fileName: string;
    uri: string;
    byteSize: number;
    /** Resolves to at least `PHOTO_HEADER_BYTE_COUNT` leading bytes, or to all of a shorter file. */
    readHeader(): Promise<Uint8Array>;
    /** Resolves to an upright JPEG of the size that `getImportedSize` gives. */
    convertToJpeg(format: PhotoFormat): Promise<LocalFile>;
};

const preparePhoto = async (source: PhotoSource): Promise<LocalFile> => {
    assertPhotoByteSize(source.byteSize);
    const format = detectPhotoFormat(await source.readHeader());
    // A device's JPEG encoder may turn transparency black, so a PNG is left to the server, which flattens it on white.
    if (format === 'png') return { uri: source.uri, contentType: 'image/png', byteSize: source.byteSize };
    return source.convertToJpeg(format);
};

export const createPhotoImporter = (pickSources: () => Promise<PhotoSource[]>): PhotoImporter => ({
    pickPhotos: async () => {
        const sources = await pickSources();
        if (sources.length > MAX_PHOTOS_PER_IMPORT) {
            throw new DomainError('too_many_photos', `${sources.length} files exceed ${MAX_PHOTOS_PER_IMPORT}`);
        }
        return sources.map((source) => ({
            fileName: source.fileName,
            prepare: () => preparePhoto(source).catch(throwUnreadableImage),
        }));
    },
});
