import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { DomainError } from '@/domain/errors/DomainError';
import type { AiProcessor, ClipRequest, RequestControls } from '@/functions/src/ai/AiProcessor';
import { runFfmpeg } from '@/functions/src/jobs/video/runFfmpeg';
import { withTemporaryDirectory } from '@/functions/src/jobs/video/withTemporaryDirectory';

import { restyleImage } from './restyleImage';

const FAKE_PROCESSOR_NAME = 'Local stand-in (nothing leaves this computer)';

const FAILURE_WORD = /\bfail\b/i;
const PROGRESS_STEP_COUNT = 16;
const CLIP_DELAY_FRACTION = 0.25;
const CLIP_FRAMES_PER_SECOND = 30;
const ZOOM_PER_SECOND = 0.025;

const simulateWork = async (delayMs: number, { onProgress, signal }: RequestControls): Promise<void> => {
    if (delayMs === 0) return;
    for (let step = 1; step <= PROGRESS_STEP_COUNT; step++) {
        await setTimeout(delayMs / PROGRESS_STEP_COUNT, undefined, { signal });
        onProgress(step / PROGRESS_STEP_COUNT);
    }
};

/** A slow push toward the center of the image. */
const renderZoomClip = ({ image, size, durationSeconds }: ClipRequest, signal: AbortSignal): Promise<Buffer> =>
    withTemporaryDirectory(async (directory) => {
        const imagePath = path.join(directory, 'image.jpg');
        const clipPath = path.join(directory, 'clip.mp4');
        // zoompan moves in whole pixels, so it works on an enlarged copy to keep the motion smooth.
        const filter =
            `scale=iw*2:ih*2:out_range=tv,format=yuv420p,` +
            `zoompan=z=1+${ZOOM_PER_SECOND}*on/${CLIP_FRAMES_PER_SECOND}:x=(iw-iw/zoom)/2:y=(ih-ih/zoom)/2:` +
            `d=${Math.ceil(durationSeconds * CLIP_FRAMES_PER_SECOND)}:s=${size.width}x${size.height}:fps=${CLIP_FRAMES_PER_SECOND}`;
        await writeFile(imagePath, image);
        const ffmpegArguments = ['-i', imagePath, '-vf', filter, '-c:v', 'libx264', '-preset', 'ultrafast', clipPath];
        await runFfmpeg({ ffmpegPath: 'ffmpeg', ffmpegArguments, signal });
        return readFile(clipPath);
    });

/** An image takes `delayMs`, and is refused when its prompt has the word "fail". */
export const createFakeAiProcessor = (delayMs: number): AiProcessor => ({
    name: FAKE_PROCESSOR_NAME,
    editImage: async (request, controls) => {
        await simulateWork(delayMs, controls);
        if (FAILURE_WORD.test(request.prompt)) throw new DomainError('processor_refused', 'prompt has the word "fail"');
        return restyleImage(request);
    },
    generateClip: async (request, controls) => {
        await simulateWork(delayMs * CLIP_DELAY_FRACTION, controls);
        return renderZoomClip(request, controls.signal);
    },
});
