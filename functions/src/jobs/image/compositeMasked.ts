import type { CropRectangle } from '@/domain/marks/aspectRatio';
import type { Mark } from '@/domain/marks/mark';

import { openMask, rasterizeMask } from './masks';
import { RGB_CHANNEL_COUNT, type RgbImage } from './rgbImage';

const HALF_COVERAGE = 128;
const FEATHER_SIGMA_FRACTION = 0.003;
/** A wider feather would fade out the whole of a thin stroke. */
const BRUSH_WIDTH_IN_SIGMAS = 6;
const MIN_SIGMA_PX = 0.5;

/**
 * The edit's weight for each pixel of `crop`, from 0 to 255. A blurred mask is at half on the mask's edge, so its upper
 * half is a ramp that lies inside the mask. Pixels outside are zeroed, because a blur also fills concave corners.
 */
export const computeEditWeights = async (marks: Mark[], crop: CropRectangle): Promise<Buffer> => {
    const brushWidths = marks.filter(({ kind }) => kind === 'brush').map(({ width }) => width);
    const sigma = Math.min(
        Math.max(crop.width, crop.height) * FEATHER_SIGMA_FRACTION,
        Math.min(...brushWidths) / BRUSH_WIDTH_IN_SIGMAS,
    );
    const mask = await rasterizeMask(marks, crop, crop);
    const weights = await (await openMask(mask)).blur(Math.max(sigma, MIN_SIGMA_PX)).linear(2, -255).raw().toBuffer();
    const { coverage } = mask;
    for (let index = 0; index < weights.length; index++) {
        if ((coverage[index] ?? 0) < HALF_COVERAGE) weights[index] = 0;
    }
    return weights;
};

/** Blends `edit` into `source` in place. A pixel of weight 0 is never written, so it cannot differ. */
export const blendEdit = ({ pixels }: RgbImage, { pixels: editPixels }: RgbImage, weights: Buffer): void => {
    for (let pixelIndex = 0; pixelIndex < weights.length; pixelIndex++) {
        const weight = weights[pixelIndex];
        if (!weight) continue;
        const offset = pixelIndex * RGB_CHANNEL_COUNT;
        for (let index = offset; index < offset + RGB_CHANNEL_COUNT; index++) {
            const value = pixels[index] ?? 0;
            pixels[index] = Math.round(value + (((editPixels[index] ?? 0) - value) * weight) / 255);
        }
    }
};
