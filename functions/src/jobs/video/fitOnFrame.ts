import type { Size } from '@/domain/fitSize';

import { loadSharp } from '../../media/loadSharp';

const BACKDROP_BLUR_SIGMA = 24;
const BACKDROP_BRIGHTNESS = 0.45;

/** A JPEG of `frame`'s size that shows the whole render, over a blurred copy of it where the proportions differ. */
export const fitOnFrame = async (renderBytes: Buffer, frame: Size): Promise<Buffer> => {
    const sharp = await loadSharp();
    const { data, info } = await sharp(renderBytes)
        .resize({ ...frame, fit: 'inside' })
        .raw()
        .toBuffer({ resolveWithObject: true });
    // A pipeline adjusts brightness after it composites, so the backdrop is finished in a pipeline of its own.
    const backdrop = await sharp(renderBytes)
        .resize({ ...frame, fit: 'cover' })
        .blur(BACKDROP_BLUR_SIGMA)
        .linear(BACKDROP_BRIGHTNESS)
        .raw()
        .toBuffer();
    return sharp(backdrop, { raw: { ...frame, channels: info.channels } })
        .composite([{ input: data, raw: { width: info.width, height: info.height, channels: info.channels } }])
        .jpeg({ quality: 92 })
        .toBuffer();
};
