import { inspect } from 'node:util';

import sharp from 'sharp';

import { DomainError } from '@/domain/errors/DomainError';
import { createHttpAiProcessor } from '@/functions/src/ai/createHttpAiProcessor';
import { DEFAULT_CLIENT_LIMITS } from '@/functions/src/ai/createProcessorClient';

import {
    buildImageReply,
    buildProcessorSettings,
    MOCK_API_KEY,
    startMockProcessor,
} from '../support/startMockProcessor';

const SIZE = { width: 64, height: 32 };
const TEST_LIMITS = { ...DEFAULT_CLIENT_LIMITS, backoffMs: 1, pollIntervalMs: 1 };

const createImage = (background, size = SIZE) => sharp({ create: { ...size, channels: 3, background } });
const readFormImage = async (form, fieldName) => sharp(Buffer.from(await form.get(fieldName).arrayBuffer()));

const servers = [];
let resultBytes;

beforeAll(async () => {
    resultBytes = await createImage('green').png().toBuffer();
});
afterEach(() => servers.splice(0).forEach((server) => server.stop()));

/** The mock gives `replies` in order, and then repeats the last. */
const startServer = async (replies) => {
    const remainingReplies = [...replies];
    const server = await startMockProcessor(() =>
        remainingReplies.length > 1 ? remainingReplies.shift() : remainingReplies[0],
    );
    servers.push(server);
    return server;
};

const createHarness = async (replies, { settings, limits, controls: controlOverrides } = {}) => {
    const server = await startServer(replies);
    const processor = createHttpAiProcessor(buildProcessorSettings(server.baseUrl, settings), {
        ...TEST_LIMITS,
        ...limits,
    });
    const controls = {
        assertMaySend: async () => {},
        onProgress: jest.fn(),
        signal: new AbortController().signal,
        ...controlOverrides,
    };
    const image = await createImage('gray').jpeg().toBuffer();
    const editRequest = { prompt: 'A sofa', image, size: SIZE, mask: null, annotatedImage: null, references: [] };
    return {
        ...server,
        controls,
        image,
        editImage: (fields) => processor.editImage({ ...editRequest, ...fields }, controls),
        generateClip: () => processor.generateClip({ image, size: SIZE, durationSeconds: 5.3 }, controls),
    };
};

describe('editImage', () => {
    test('posts the model, prompt and key, and decodes a base64 result', async () => {
        const { editImage, requests } = await createHarness([buildImageReply(resultBytes)]);

        expect((await editImage()).equals(resultBytes)).toBe(true);
        expect(requests).toMatchObject([
            { url: '/v1/images/edits', headers: { authorization: `Bearer ${MOCK_API_KEY}` } },
        ]);
        expect(Object.fromEntries(requests[0].form)).toMatchObject({
            model: 'image-model',
            prompt: 'A sofa',
            size: '64x32',
        });
    });

    test('downloads a URL result from a configured origin, without the key', async () => {
        const files = await startServer([{ body: resultBytes }]);
        const { editImage } = await createHarness([{ json: { data: [{ url: `${files.origin}/result.png` }] } }], {
            settings: { resultOrigins: [files.origin] },
        });

        expect((await editImage()).equals(resultBytes)).toBe(true);
        expect(files.requests[0].headers.authorization).toBeUndefined();
    });

    test('does not download a URL result from another origin', async () => {
        const files = await startServer([{ body: resultBytes }]);
        const { editImage } = await createHarness([{ json: { data: [{ url: `${files.origin}/result.png` }] } }]);

        await expect(editImage()).rejects.toMatchObject({ code: 'processor_bad_result' });
        expect(files.requests).toEqual([]);
    });

    test.each([
        ['transparent', 'mask', 'alpha', [0, 255]],
        ['white', 'mask_image', 'red', [255, 0]],
    ])('sends a %s mask as %s', async (maskConvention, maskField, channel, expectedValues) => {
        const { editImage, requests } = await createHarness([buildImageReply(resultBytes)], {
            settings: { maskConvention, maskField },
        });
        const leftHalf = createImage('white', { width: 32, height: 32 }).extend({ right: 32, background: 'black' });

        await editImage({ mask: await leftHalf.toColourspace('b-w').png().toBuffer() });

        const values = await (
            await readFormImage(requests[0].form, maskField)
        )
            .extractChannel(channel)
            .raw()
            .toBuffer();
        expect([values[0], values[63]]).toEqual(expectedValues);
    });

    test('pads the image to an accepted size and cuts the result back', async () => {
        const paddedResult = createImage('white').extend({ top: 16, bottom: 16, background: 'black' });
        const { editImage, requests } = await createHarness([buildImageReply(await paddedResult.png().toBuffer())], {
            settings: { imageSizes: [{ width: 64, height: 64 }] },
        });

        const result = await sharp(await editImage())
            .raw()
            .toBuffer();

        expect(await (await readFormImage(requests[0].form, 'image')).metadata()).toMatchObject({
            width: 64,
            height: 64,
        });
        expect(result.equals(Buffer.alloc(64 * 32 * 3, 255))).toBe(true);
    });

    test('sends no more images than the processor takes, and names each in the prompt', async () => {
        const { editImage, requests, image } = await createHarness([buildImageReply(resultBytes)], {
            settings: { maxImageCount: 3 },
        });

        await editImage({ annotatedImage: image, references: ['Oak', 'Linen'].map((name) => ({ name, image })) });

        expect(requests[0].form.getAll('image[]')).toHaveLength(3);
        expect(requests[0].form.get('prompt')).toMatch(/Image 3 is a reference: Oak\.$/);
    });

    test('waits for Retry-After on 429 and then succeeds', async () => {
        const { editImage } = await createHarness([
            { status: 429, headers: { 'Retry-After': '1' } },
            buildImageReply(resultBytes),
        ]);
        const startTime = Date.now();

        await editImage();

        expect(Date.now() - startTime).toBeGreaterThanOrEqual(990);
    });

    test.each([
        ['429', 'processor_busy', 3, { status: 429 }],
        ['429 with a long Retry-After', 'processor_busy', 1, { status: 429, headers: { 'Retry-After': '3600' } }],
        ['429 for quota', 'processor_unavailable', 1, { status: 429, json: { error: { code: 'insufficient_quota' } } }],
        ['500', 'processor_unavailable', 3, { status: 500 }],
        ['401', 'processor_unavailable', 1, { status: 401 }],
        ['400', 'processor_refused', 1, { status: 400 }],
        ['a body that is not JSON', 'processor_bad_result', 1, { body: '<html>' }],
        ['no result', 'processor_bad_result', 1, { json: { data: [] } }],
        ['a result that is no image', 'processor_bad_result', 1, buildImageReply(Buffer.from('not an image'))],
    ])('%s ends in %s after %i attempts', async (_description, code, attemptCount, reply) => {
        const { editImage, requests } = await createHarness([reply], {
            settings: { imageSizes: [{ width: 64, height: 64 }] },
        });

        await expect(editImage()).rejects.toMatchObject({ code });
        expect(requests).toHaveLength(attemptCount);
    });

    test('a hang ends in processor_timeout', async () => {
        const { editImage } = await createHarness([null], { limits: { requestTimeoutMs: 200 } });

        await expect(editImage()).rejects.toMatchObject({ code: 'processor_timeout' });
    });

    test('a reply over the size limit is refused', async () => {
        const { editImage } = await createHarness([buildImageReply(resultBytes)], { limits: { maxReplyBytes: 50 } });

        await expect(editImage()).rejects.toMatchObject({ code: 'processor_bad_result' });
    });

    test('a withdrawal of consent stops the retry', async () => {
        const refusal = new DomainError('consent_required', 'withdrawn');
        const assertMaySend = jest.fn().mockRejectedValue(refusal).mockResolvedValueOnce(undefined);
        const { editImage, requests } = await createHarness([{ status: 500 }], { controls: { assertMaySend } });

        await expect(editImage()).rejects.toBe(refusal);
        expect(requests).toHaveLength(1);
    });

    test('an error does not contain a key that the processor echoes', async () => {
        const { editImage } = await createHarness([
            { status: 401, json: { error: { message: `Bad key ${MOCK_API_KEY}` } } },
        ]);

        const error = await editImage().catch((reason) => reason);

        expect(error.code).toBe('processor_unavailable');
        expect(inspect(error)).not.toContain(MOCK_API_KEY);
    });
});

describe('generateClip', () => {
    const buildClipReply = (status, progress) => ({ json: { id: 'clip', status, progress } });

    test('creates, polls, downloads and deletes a clip', async () => {
        const { generateClip, requests, controls } = await createHarness([
            buildClipReply('queued'),
            buildClipReply('processing', 40),
            buildClipReply('completed'),
            { body: 'clip bytes' },
        ]);

        expect((await generateClip()).toString()).toBe('clip bytes');
        expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
            'POST /v1/videos',
            'GET /v1/videos/clip',
            'GET /v1/videos/clip',
            'GET /v1/videos/clip/content',
            'DELETE /v1/videos/clip',
        ]);
        expect(controls.onProgress).toHaveBeenCalledWith(0.4);
    });

    test('asks for the shortest accepted length that covers the clip', async () => {
        const { generateClip, requests } = await createHarness([buildClipReply('completed')]);

        await generateClip();

        expect(requests[0].form.get('seconds')).toBe('8');
    });

    test('a failed clip ends in processor_refused', async () => {
        const { generateClip } = await createHarness([buildClipReply('queued'), buildClipReply('failed')]);

        await expect(generateClip()).rejects.toMatchObject({ code: 'processor_refused' });
    });
});
