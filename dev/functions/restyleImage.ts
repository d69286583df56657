import { sample } from 'es-toolkit';
import type { Color, OverlayOptions } from 'sharp';

import type { ImageEditRequest } from '@/functions/src/ai/AiProcessor';
import { loadSharp } from '@/functions/src/media/loadSharp';

type Triple = [number, number, number];

const PAINTS = [
    { words: /green|moss|sage|olive/i, color: '#64704E' },
    { words: /blue|navy|teal/i, color: '#4A5F73' },
    { words: /red|rust|terracotta|clay/i, color: '#B4613E' },
    { words: /yellow|ochre|brass|gold/i, color: '#C4953A' },
    { words: /walnut|oak|wood|leather/i, color: '#8A5A36' },
];

/** Per-channel gain and offset: golden hour, evening, and crisp daylight. */
const GRADES: { gain: Triple; offset: Triple }[] = [
    { gain: [1.22, 1.1, 0.94], offset: [-14, -18, -18] },
    { gain: [1.24, 1.12, 0.92], offset: [-58, -58, -44] },
    { gain: [1.2, 1.24, 1.24], offset: [-26, -24, -18] },
];

const choosePaint = (text: string): Color => (PAINTS.find(({ words }) => words.test(text)) ?? sample(PAINTS)).color;

const buildPaintLayer = async (request: ImageEditRequest, mask: Buffer): Promise<OverlayOptions> => {
    const sharp = await loadSharp();
    const { prompt, references, image, size } = request;
    const paint = choosePaint([prompt, ...references.map(({ name }) => name)].join(' '));
    const painted = await sharp(image).linear(0.72, 0).tint(paint).raw().toBuffer();
    const input = await sharp(painted, { raw: { ...size, channels: 3 } })
        .joinChannel(mask)
        .raw()
        .toBuffer();
    return { input, raw: { ...size, channels: 4 } };
};

/** Repaints the masked area in a color that the prompt names, and relights the image. Variants differ at random. */
export const restyleImage = async (request: ImageEditRequest): Promise<Buffer> => {
    const sharp = await loadSharp();
    const { gain, offset } = sample(GRADES);
    const layers = request.mask === null ? [] : [await buildPaintLayer(request, request.mask)];
    return sharp(request.image).composite(layers).linear(gain, offset).jpeg({ quality: 92 }).toBuffer();
};
