import { z } from 'zod';

import type { Size } from '../fitSize';

export const aspectRatioSchema = z.enum(['original', '1:1', '4:3', '3:4', '16:9']);

export type AspectRatio = z.infer<typeof aspectRatioSchema>;

export type CropRectangle = Size & { left: number; top: number };

const WIDTH_OVER_HEIGHT = { '1:1': 1, '4:3': 4 / 3, '3:4': 3 / 4, '16:9': 16 / 9 };

/** The largest centered rectangle of `aspect` in the image, in whole pixels. */
export const getCropRectangle = (image: Size, aspect: AspectRatio): CropRectangle => {
    const ratio = aspect === 'original' ? image.width / image.height : WIDTH_OVER_HEIGHT[aspect];
    const width = Math.min(image.width, Math.round(image.height * ratio));
    const height = Math.min(image.height, Math.round(image.width / ratio));
    return { left: Math.floor((image.width - width) / 2), top: Math.floor((image.height - height) / 2), width, height };
};
