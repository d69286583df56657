import { minBy } from 'es-toolkit';

import type { Size } from '@/domain/fitSize';
import type { CropRectangle } from '@/domain/marks/aspectRatio';

import { loadSharp } from '../media/loadSharp';
import { decodeResultImage } from './decodeResultImage';

const JPEG_QUALITY = 95;

/** A processor accepts few sizes, so an image is padded to one, unstretched, and its result is cut back to `content`. */
export type Framing = { frame: Size; content: CropRectangle };

export const chooseFraming = ({ width, height }: Size, acceptedSizes: Size[]): Framing => {
    const getRatioDistance = (size: Size): number => Math.abs(Math.log(size.width / size.height / (width / height)));
    const frame = minBy(acceptedSizes, getRatioDistance) ?? { width, height };
    const scale = Math.min(frame.width / width, frame.height / height);
    const size = { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
    const offset = {
        left: Math.floor((frame.width - size.width) / 2),
        top: Math.floor((frame.height - size.height) / 2),
    };
    return { frame, content: { ...size, ...offset } };
};

const getMargins = ({ frame, content }: Framing): Record<'left' | 'top' | 'right' | 'bottom', number> => ({
    left: content.left,
    top: content.top,
    right: frame.width - content.width - content.left,
    bottom: frame.height - content.height - content.top,
});

export const padImage = async (image: Buffer, framing: Framing): Promise<Buffer> =>
    (await loadSharp())(image)
        .resize(framing.content.width, framing.content.height, { fit: 'fill' })
        .extend({ ...getMargins(framing), extendWith: 'mirror' })
        .jpeg({ quality: JPEG_QUALITY })
        .toBuffer();

/** `mask` is white where the edit belongs. Under the `transparent` convention that area gets alpha 0 instead. */
export const padMask = async (mask: Buffer, framing: Framing, convention: 'white' | 'transparent'): Promise<Buffer> => {
    const sharp = await loadSharp();
    const pipeline = sharp(mask)
        .resize(framing.content.width, framing.content.height, { fit: 'fill' })
        .extend({ ...getMargins(framing), background: 'black' })
        .toColourspace('b-w');
    if (convention === 'white') return pipeline.png().toBuffer();

    const alpha = await pipeline.negate().raw().toBuffer();
    return sharp({ create: { ...framing.frame, channels: 3, background: 'black' } })
        .joinChannel(alpha, { raw: { ...framing.frame, channels: 1 } })
        .png()
        .toBuffer();
};

/** Removes the padding from a result, which may have another size than the frame that was asked for. */
export const removePadding = async (result: Buffer, { frame, content }: Framing): Promise<Buffer> => {
    if (content.width === frame.width && content.height === frame.height) return result;
    return decodeResultImage(result, (pipeline) =>
        pipeline
            .resize({ ...frame, fit: 'cover' })
            .extract(content)
            .png({ compressionLevel: 0 })
            .toBuffer(),
    );
};
