import type { OverlayOptions } from 'sharp';

import { limitSize, type Size } from '@/domain/fitSize';
import type { CropRectangle } from '@/domain/marks/aspectRatio';
import { hasBrushMarks, type Mark } from '@/domain/marks/mark';
import { renderArrowsSvg } from '@/domain/marks/marksSvg';

import type { ImageEditRequest } from '../../ai/AiProcessor';
import { loadSharp } from '../../media/loadSharp';
import { openMask, rasterizeMask, type Mask } from './masks';
import { decodeRgb, openRgb, type RgbImage } from './rgbImage';

const MAX_REQUEST_SIDE_PX = 2048;
const JPEG_QUALITY = 92;
/** Rare in interiors, so that the processor does not take a mark for part of the room. */
const ANNOTATION_COLOR = 'magenta';
const TINT_OPACITY = 0.4;

type EditImages = Pick<ImageEditRequest, 'image' | 'size' | 'mask' | 'annotatedImage'>;

const buildTintLayer = async (mask: Mask): Promise<OverlayOptions> => {
    const sharp = await loadSharp();
    const { width, height } = mask;
    const alpha = await (await openMask(mask)).linear(TINT_OPACITY).raw().toBuffer();
    const input = await sharp({ create: { width, height, channels: 3, background: ANNOTATION_COLOR } })
        .joinChannel(alpha, { raw: { width, height, channels: 1 } })
        .raw()
        .toBuffer();
    return { input, raw: { width, height, channels: 4 } };
};

const buildArrowLayer = async (marks: Mark[], crop: CropRectangle, size: Size): Promise<OverlayOptions> => {
    const sharp = await loadSharp();
    const input = await sharp(Buffer.from(renderArrowsSvg(marks, crop, ANNOTATION_COLOR)))
        .resize({ ...size, fit: 'fill' })
        .raw()
        .toBuffer();
    return { input, raw: { ...size, channels: 4 } };
};

/** What the processor is sent: the cropped `source`, its mask, and a copy with the marks drawn on it. */
export const buildEditImages = async (source: RgbImage, marks: Mark[], crop: CropRectangle): Promise<EditImages> => {
    const size = limitSize(crop, MAX_REQUEST_SIDE_PX);
    const [scaledSource, mask] = await Promise.all([
        decodeRgb((await openRgb(source)).resize({ ...size, fit: 'fill' })),
        hasBrushMarks(marks) ? rasterizeMask(marks, crop, size) : null,
    ]);
    const encodeSource = async (layers: OverlayOptions[]): Promise<Buffer> =>
        (await openRgb(scaledSource)).composite(layers).jpeg({ quality: JPEG_QUALITY }).toBuffer();

    const layers = await Promise.all([
        ...(mask === null ? [] : [buildTintLayer(mask)]),
        ...(marks.some(({ kind }) => kind === 'arrow') ? [buildArrowLayer(marks, crop, size)] : []),
    ]);
    const [image, annotatedImage, maskPng] = await Promise.all([
        encodeSource([]),
        layers.length === 0 ? null : encodeSource(layers),
        mask && (await openMask(mask)).png().toBuffer(),
    ]);
    return { image, size, mask: maskPng, annotatedImage };
};
