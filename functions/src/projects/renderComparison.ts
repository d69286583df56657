import type { OverlayOptions } from 'sharp';

import { PRINT_COLORS } from '@/domain/print/printDocument';
import { markup } from '@/domain/print/markup';
import type { Comparison } from '@/domain/projects/versions';

import { loadSharp } from '../media/loadSharp';
import type { ObjectStore } from '../media/ObjectStore';

const PANEL_SIDE_PX = 1600;
const MARGIN_PX = 40;
const CAPTION_HEIGHT_PX = 120;
/** From the top of a caption down to its image. */
const CAPTION_OFFSET_PX = 58;
const CAPTION_FONT = 'Dela Gothic One 44';
const CAPTION_FONT_MODULE = '@expo-google-fonts/dela-gothic-one/400Regular/DelaGothicOne_400Regular.ttf';

/** A JPEG of both images with their labels: stacked when they are wide, side by side otherwise. */
export const renderComparison = async (
    objectStore: ObjectStore,
    { before, after, beforeLabel, afterLabel }: Comparison,
): Promise<Buffer> => {
    const sharp = await loadSharp();
    const scale = PANEL_SIDE_PX / Math.max(after.width, after.height);
    const width = Math.ceil(after.width * scale);
    const height = Math.ceil(after.height * scale);
    const step = width > height ? { x: 0, y: height + CAPTION_HEIGHT_PX } : { x: width + MARGIN_PX, y: 0 };

    const renderPanel = async (previewKey: string, label: string, index: number): Promise<OverlayOptions[]> => {
        const left = MARGIN_PX + index * step.x;
        const top = CAPTION_HEIGHT_PX + index * step.y;
        const pixels = await sharp(await objectStore.read(previewKey))
            .resize(width, height, { fit: 'cover' })
            .removeAlpha()
            .raw()
            .toBuffer();
        const text = {
            text: markup`<span foreground="${PRINT_COLORS.ink}">${label}</span>`.source,
            font: CAPTION_FONT,
            fontfile: require.resolve(CAPTION_FONT_MODULE),
            rgba: true,
        };
        return [
            { input: pixels, raw: { width, height, channels: 3 }, left, top },
            { input: { text }, left, top: top - CAPTION_OFFSET_PX },
        ];
    };

    const panels = await Promise.all([
        renderPanel(before.previewKey, beforeLabel, 0),
        renderPanel(after.previewKey, afterLabel, 1),
    ]);
    const canvasSize = {
        width: step.x + width + 2 * MARGIN_PX,
        height: step.y + height + MARGIN_PX + CAPTION_HEIGHT_PX,
    };
    return sharp({ create: { ...canvasSize, channels: 3, background: PRINT_COLORS.paper } })
        .composite(panels.flat())
        .jpeg({ quality: 90 })
        .toBuffer();
};
