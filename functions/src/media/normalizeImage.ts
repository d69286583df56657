import { limitAsync } from 'es-toolkit';

import { DomainError } from '@/domain/errors/DomainError';
import {
    assertPhotoPixelCount,
    detectPhotoFormat,
    getImportedSize,
    throwUnreadableImage,
} from '@/domain/photos/photoChecks';

import { loadSharp } from './loadSharp';

const MASTER_JPEG_OPTIONS = { quality: 92, chromaSubsampling: '4:4:4' };

const encodeMaster = async (bytes: Buffer): Promise<Buffer> => {
    if (detectPhotoFormat(bytes) === 'heic') {
        throw new DomainError('photo_unsupported', 'HEIC must be converted to JPEG on the device');
    }

    const sharp = await loadSharp();
    // The pixel count is checked below, so that the refusal names the limit.
    const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { autoOrient: uprightSize } = await image.metadata().catch(throwUnreadableImage);
    assertPhotoPixelCount(uprightSize);

    return image
        .resize({ ...getImportedSize(uprightSize), fit: 'fill' })
        .flatten({ background: 'white' })
        .jpeg(MASTER_JPEG_OPTIONS)
        .toBuffer()
        .catch(throwUnreadableImage);
};

/**
 * Re-encodes a JPEG or PNG as an upright, opaque sRGB JPEG within the size limit, without any metadata. Calls run one
 * at a time: a progressive or interlaced file is decoded whole, which takes over 1 GiB at the pixel limit.
 */
export const normalizeImage = limitAsync(encodeMaster, 1);
