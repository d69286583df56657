import { DomainError } from '@/domain/errors/DomainError';
import {
    assertPhotoPixelCount,
    getImportedSize,
    PHOTO_HEADER_BYTE_COUNT,
    type PhotoFormat,
} from '@/domain/photos/photoChecks';
import { IMPORT_JPEG_QUALITY, type PhotoSource } from '@/services/createPhotoImporter';
import type { LocalFile } from '@/services/types';

const ACCEPTED_TYPES = 'image/jpeg,image/png,image/heic,image/heif,.heic,.heif';

const pickFiles = (): Promise<File[]> =>
    new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), {
            type: 'file',
            accept: ACCEPTED_TYPES,
            multiple: true,
            hidden: true,
        });
        const finishPicking = (): void => {
            resolve([...(input.files ?? [])]);
            input.remove();
        };
        input.addEventListener('change', finishPicking);
        input.addEventListener('cancel', finishPicking);
        // Safari fires no events on a detached input.
        document.body.append(input);
        input.click();
    });

/** The decoder is 3 MB, so it is downloaded only for the first HEIC file. */
const decodeHeic = async (blob: Blob): Promise<ImageBitmap> => {
    const { heicTo } = await import('heic-to').catch((error: unknown) => {
        throw new DomainError('unreachable', 'the heic-to module did not load', { cause: error });
    });
    return heicTo({ blob, type: 'bitmap' });
};

const encodeJpeg = async (bitmap: ImageBitmap): Promise<Blob> => {
    assertPhotoPixelCount(bitmap);
    const { width, height } = getImportedSize(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (context === null) throw new DomainError('unknown', `canvas of ${width}x${height} has no 2d context`);

    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    return canvas.convertToBlob({ type: 'image/jpeg', quality: IMPORT_JPEG_QUALITY });
};

const convertToJpeg = async (file: File, format: PhotoFormat): Promise<LocalFile> => {
    const bitmap = await (format === 'heic' ? decodeHeic(file) : createImageBitmap(file));
    const blob = await encodeJpeg(bitmap).finally(() => bitmap.close());
    return { uri: URL.createObjectURL(blob), contentType: blob.type, byteSize: blob.size };
};

export const pickBrowserPhotos = async (): Promise<PhotoSource[]> =>
    (await pickFiles()).map((file) => ({
        fileName: file.name,
        uri: URL.createObjectURL(file),
        byteSize: file.size,
        readHeader: async () => new Uint8Array(await file.slice(0, PHOTO_HEADER_BYTE_COUNT).arrayBuffer()),
        convertToJpeg: (format) => convertToJpeg(file, format),
    }));
