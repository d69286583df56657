import { chunk, countBy, orderBy } from 'es-toolkit';

import { formatHexColor, type Rgb } from '@/domain/moodboards/hexColors';

import { loadSharp } from '../media/loadSharp';

const SAMPLE_SIDE_PX = 96;
const QUANTIZED_COLOR_COUNT = 16;
const MAX_PALETTE_SIZE = 6;
/** Euclidean distance in RGB below which two colors look like one. */
const MIN_COLOR_DISTANCE = 42;

const isSimilar = (first: Rgb, second: Rgb): boolean =>
    Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]) < MIN_COLOR_DISTANCE;

/** The distinct main colors of an image as "#RRGGBB", most frequent first. */
export const extractPalette = async (imageBytes: Buffer): Promise<string[]> => {
    const sharp = await loadSharp();
    const quantizedPng = await sharp(imageBytes)
        .resize(SAMPLE_SIDE_PX, SAMPLE_SIDE_PX, { fit: 'fill', kernel: 'nearest' })
        .png({ colors: QUANTIZED_COLOR_COUNT, dither: 0 })
        .toBuffer();
    const pixels = chunk([...(await sharp(quantizedPng).removeAlpha().raw().toBuffer())], 3) as Rgb[];
    const pixelCounts = countBy(pixels, formatHexColor);

    const palette: Rgb[] = [];
    for (const pixel of orderBy(pixels, [(rgb) => pixelCounts[formatHexColor(rgb)]], ['desc'])) {
        if (!palette.some((color) => isSimilar(color, pixel))) palette.push(pixel);
    }
    return palette.slice(0, MAX_PALETTE_SIZE).map(formatHexColor);
};
