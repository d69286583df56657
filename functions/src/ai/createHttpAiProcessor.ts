import { setTimeout } from 'node:timers/promises';

import { warn } from 'firebase-functions/logger';
import { z } from 'zod';

import { DomainError } from '@/domain/errors/DomainError';

import type { AiProcessor, RequestControls } from './AiProcessor';
import { buildEditForm, createImageFile, formatSize } from './buildEditForm';
import { createProcessorClient, DEFAULT_CLIENT_LIMITS, type ClientLimits } from './createProcessorClient';
import { chooseFraming, removePadding } from './imageFraming';
import { parseReplyBody } from './processorReplies';
import type { ProcessorSettings } from './processorSettings';

const CLIP_PROMPT =
    'A slow, steady camera move through this space. Keep the architecture, furniture, materials and light as they are.';

const editReplySchema = z.object({
    data: z.tuple([z.union([z.object({ b64_json: z.string().min(1) }), z.object({ url: z.string() })])], z.unknown()),
});

const clipReplySchema = z.object({ id: z.string().min(1), status: z.string(), progress: z.number().nullish() });

/** The shortest accepted length that covers `durationSeconds`, or else the longest. */
const chooseClipSeconds = (durationSeconds: number, acceptedSeconds: number[]): number =>
    Math.min(Math.max(...acceptedSeconds), ...acceptedSeconds.filter((seconds) => seconds >= durationSeconds));

/** Speaks the `/images/edits` and `/videos` conventions that many processors share. */
export const createHttpAiProcessor = (
    settings: ProcessorSettings,
    limits: ClientLimits = DEFAULT_CLIENT_LIMITS,
): AiProcessor => {
    const { baseUrl } = settings;
    const sendRequest = createProcessorClient(settings, limits);

    const readEditResult = async (body: Buffer, controls: RequestControls): Promise<Buffer> => {
        const [result] = parseReplyBody(editReplySchema, body).data;
        if ('b64_json' in result) return Buffer.from(result.b64_json, 'base64');
        if (!URL.canParse(result.url, baseUrl))
            throw new DomainError('processor_bad_result', 'result URL is malformed');
        return sendRequest({ method: 'GET', url: new URL(result.url, baseUrl).href }, controls);
    };

    /** An unknown status counts as running, until the job's deadline aborts `controls.signal`. */
    const downloadClip = async (url: string, controls: RequestControls): Promise<Buffer> => {
        for (;;) {
            await setTimeout(limits.pollIntervalMs, undefined, { signal: controls.signal });
            const clip = parseReplyBody(clipReplySchema, await sendRequest({ method: 'GET', url }, controls));
            if (clip.status === 'completed') return sendRequest({ method: 'GET', url: `${url}/content` }, controls);
            if (clip.status === 'failed') throw new DomainError('processor_refused', `clip ${clip.id} failed`);
            controls.onProgress(Math.min(1, (clip.progress ?? 0) / 100));
        }
    };

    return {
        name: settings.name,

        editImage: async (request, controls) => {
            const framing = chooseFraming(request.size, settings.imageSizes);
            const form = await buildEditForm(request, framing, settings);
            const body = await sendRequest({ method: 'POST', url: `${baseUrl}/images/edits`, form }, controls);
            return removePadding(await readEditResult(body, controls), framing);
        },

        generateClip: async ({ image, size, durationSeconds }, controls) => {
            const form = new FormData();
            form.set('model', settings.videoModel);
            form.set('prompt', CLIP_PROMPT);
            form.set('seconds', String(chooseClipSeconds(durationSeconds, settings.clipSeconds)));
            form.set('size', formatSize(size));
            form.set('input_reference', createImageFile(image, 'render', 'jpeg'));
            const body = await sendRequest({ method: 'POST', url: `${baseUrl}/videos`, form }, controls);

            const url = `${baseUrl}/videos/${encodeURIComponent(parseReplyBody(clipReplySchema, body).id)}`;
            try {
                return await downloadClip(url, controls);
            } finally {
                await sendRequest({ method: 'DELETE', url }, controls).catch((error) =>
                    warn('the processor did not delete a clip', error),
                );
            }
        },
    };
};
