import { chunk, groupBy, maxBy } from 'es-toolkit';

import { formatHexColor, type Rgb } from '@/domain/moodboards/hexColors';

import { loadSharp } from '../media/loadSharp';

const SAMPLE_SIDE_PX = 128;
const MAX_PALETTE_SIZE = 6;
/** Colors closer than this, as `getDistance` measures it, look like one. */
const MIN_COLOR_DISTANCE = 18;
const HUE_WEIGHT = 2;
/** Below 1, so that a small, distinct accent outranks another shade of the wall. */
const AREA_EXPONENT = 0.3;

type ColorArea = { rgb: Rgb; pixelCount: number };

/** Distance in opponent color space, where a change of hue counts for more than a change of light. */
const getDistance = (first: Rgb, second: Rgb): number => {
    const [red, green, blue] = [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
    return Math.hypot((red + green + blue) / 3, HUE_WEIGHT * (red - green), HUE_WEIGHT * ((red + green) / 2 - blue));
};

/** Reduces the image to at most 256 colors with sharp's PNG quantizer. */
const listColorAreas = async (imageBytes: Buffer): Promise<ColorArea[]> => {
    const sharp = await loadSharp();
    const quantizedPng = await sharp(imageBytes)
        .resize(SAMPLE_SIDE_PX, SAMPLE_SIDE_PX, { fit: 'fill', kernel: 'nearest' })
        .png({ palette: true, dither: 0, effort: 1 })
        .toBuffer();
    const pixels = chunk([...(await sharp(quantizedPng).removeAlpha().raw().toBuffer())], 3) as Rgb[];
    return Object.values(groupBy(pixels, String)).flatMap((group) =>
        group[0] ? [{ rgb: group[0], pixelCount: group.length }] : [],
    );
};

/** Up to six distinct colors of an image as "#RRGGBB", starting with the most frequent one. */
export const extractPalette = async (imageBytes: Buffer): Promise<string[]> => {
    const areas = await listColorAreas(imageBytes);
    const palette: Rgb[] = [];
    const getNovelty = ({ rgb }: ColorArea): number => Math.min(...palette.map((color) => getDistance(color, rgb)));

    let nextArea = maxBy(areas, ({ pixelCount }) => pixelCount);
    while (nextArea !== undefined && palette.length < MAX_PALETTE_SIZE) {
        palette.push(nextArea.rgb);
        const candidates = areas.filter((area) => getNovelty(area) >= MIN_COLOR_DISTANCE);
        nextArea = maxBy(candidates, (area) => getNovelty(area) * area.pixelCount ** AREA_EXPONENT);
    }
    return palette.map(formatHexColor);
};
