import type { Sharp } from 'sharp';

import { DomainError } from '@/domain/errors/DomainError';
import type { Size } from '@/domain/fitSize';

import { loadSharp } from '../media/loadSharp';

const RESULT_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_RESULT_PIXEL_COUNT = 8192 * 8192;

/** Runs `decode` on a processor's image. Whatever is not a readable JPEG, PNG or WebP is `processor_bad_result`. */
export const decodeResultImage = async <Result>(
    bytes: Buffer,
    decode: (pipeline: Sharp, size: Size) => Promise<Result>,
): Promise<Result> => {
    const sharp = await loadSharp();
    try {
        const pipeline = sharp(bytes, { limitInputPixels: MAX_RESULT_PIXEL_COUNT });
        const { format, width, height } = await pipeline.metadata();
        if (!RESULT_FORMATS.includes(format)) throw new Error(`format ${format} is not accepted`);
        return await decode(pipeline, { width, height });
    } catch (cause) {
        throw new DomainError('processor_bad_result', `result of ${bytes.length} bytes is not an image`, { cause });
    }
};
