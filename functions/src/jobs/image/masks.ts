import type { Sharp } from 'sharp';

import { limitSize, type Size } from '@/domain/fitSize';
import type { CropRectangle } from '@/domain/marks/aspectRatio';
import type { Mark } from '@/domain/marks/mark';
import { renderMaskSvg } from '@/domain/marks/marksSvg';

import { loadSharp } from '../../media/loadSharp';

const EMPTINESS_CHECK_SIDE_PX = 512;

/** One byte a pixel: 255 where the canvas shows its tint, 0 elsewhere, and between the two along its edge. */
export type Mask = Size & { coverage: Buffer };

export const rasterizeMask = async (marks: Mark[], crop: CropRectangle, { width, height }: Size): Promise<Mask> => {
    const sharp = await loadSharp();
    const coverage = await sharp(Buffer.from(renderMaskSvg(marks, crop)))
        .resize(width, height, { fit: 'fill' })
        .extractChannel('red')
        .raw()
        .toBuffer();
    return { coverage, width, height };
};

export const openMask = async ({ coverage, width, height }: Mask): Promise<Sharp> =>
    (await loadSharp())(coverage, { raw: { width, height, channels: 1 } }).toColourspace('b-w');

export const isMaskEmpty = async (marks: Mark[], crop: CropRectangle): Promise<boolean> => {
    const { coverage } = await rasterizeMask(marks, crop, limitSize(crop, EMPTINESS_CHECK_SIDE_PX));
    return coverage.equals(Buffer.alloc(coverage.length));
};
