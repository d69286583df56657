import type { Sharp } from 'sharp';

import type { Size } from '@/domain/fitSize';

import { loadSharp } from '../../media/loadSharp';

export const RGB_CHANNEL_COUNT = 3;

/** Decoded pixels, one byte a channel. A job decodes each image once and derives everything else from this. */
export type RgbImage = Size & { pixels: Buffer };

export const decodeRgb = async (pipeline: Sharp): Promise<RgbImage> => {
    const { data, info } = await pipeline
        .removeAlpha()
        .toColourspace('srgb')
        .raw()
        .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
};

export const openRgb = async ({ pixels, width, height }: RgbImage): Promise<Sharp> =>
    (await loadSharp())(pixels, { raw: { width, height, channels: RGB_CHANNEL_COUNT } });
