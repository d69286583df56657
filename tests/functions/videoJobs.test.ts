import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { once } from 'es-toolkit';
import sharp from 'sharp';

import { getFileServerConfig } from '@/dev/fileServer/config';
import { getRecord, listRecords } from '@/functions/src/database/readRecords';
import { fitOnFrame } from '@/functions/src/jobs/video/fitOnFrame';

import { handlerBackend } from '../support/backends';
import {
    createJobOwner,
    failRequest,
    getJob,
    getLedgerDeltas,
    queueImageJob,
    queueVideoJob,
    runJob,
    withdrawConsent,
} from '../support/fixtures/jobs';
import { createVersion } from '../support/fixtures/projects';

const runProgram = (programName, argumentText, inputPath = null) =>
    execFileSync(programName, ['-v', 'error', ...(inputPath ? ['-i', inputPath] : []), ...argumentText.split(' ')]);

/** One second of a white square at 24 frames a second: neither the size, the rate nor the length that was asked for. */
const getSquareClip = once(() =>
    runProgram('ffmpeg', '-f lavfi -i color=white:size=240x240:rate=24:duration=1 -movflags frag_keyframe -f mp4 -'),
);
const returnSquareClip = async () => getSquareClip();

const getVideoPath = ({ resultImage }) => path.join(getFileServerConfig().mediaDirectory, resultImage.storageKey);

const createVideoOwner = async (renderCount = 2) => {
    const useTypes = ['image_generation', 'video_generation'];
    const { owner, photo } = await createJobOwner(handlerBackend, { creditBalance: 6, useTypes });
    const renders = [];
    while (renders.length < renderCount) renders.push(await createVersion(owner, photo));
    return { owner, photo, renders };
};

test.each([
    [2, 5],
    [10, 5],
    [10, 30],
])('%i renders in %i s give an H.264 MP4 of that length', async (renderCount, durationSeconds) => {
    const { owner, renders } = await createVideoOwner(renderCount);
    const jobId = await queueVideoJob(owner, renders, { durationSeconds });

    const job = await runJob(owner, jobId, { generateClip: returnSquareClip });

    const { streams, format } = JSON.parse(
        runProgram('ffprobe', '-show_streams -show_format -of json', getVideoPath(job)),
    );
    expect(streams).toMatchObject([{ codec_name: 'h264', pix_fmt: 'yuv420p' }]);
    expect(format.format_name).toContain('mp4');
    expect(Math.abs(format.duration - durationSeconds)).toBeLessThan(0.2);
});

test("the stand-in's clips become a video asset with a poster", async () => {
    const { owner, renders } = await createVideoOwner();

    const job = await runJob(owner, await queueVideoJob(owner, renders));

    const asset = await getRecord(handlerBackend, 'assets', job.resultAssetId);
    const poster = await sharp(await handlerBackend.objectStore.read(asset.previewKey)).metadata();
    expect(asset).toMatchObject({ kind: 'video', durationSeconds: 5, width: 1280, height: 720 });
    expect(poster).toMatchObject({ format: 'jpeg', width: 1280, height: 720 });
});

test('a square clip stays square in the video', async () => {
    const { owner, renders } = await createVideoOwner();

    const job = await runJob(owner, await queueVideoJob(owner, renders), { generateClip: returnSquareClip });

    const firstFrame = runProgram('ffmpeg', '-frames:v 1 -pix_fmt gray -f rawvideo -', getVideoPath(job));
    expect(firstFrame.filter((value) => value > 128)).toHaveLength(720 * 720);
});

test('a portrait render keeps its proportions on a landscape frame', async () => {
    const create = { width: 300, height: 400, channels: 3, background: 'white' };

    const frame = await fitOnFrame(await sharp({ create }).jpeg().toBuffer(), { width: 1280, height: 720 });

    const pixels = await sharp(frame).extractChannel(0).raw().toBuffer();
    expect(pixels.filter((value) => value > 190)).toHaveLength(540 * 720);
});

test.each([
    ['processor_unavailable', failRequest],
    ['processor_bad_result', async () => Buffer.from('not a video')],
])('a clip that ends in %s refunds 5 credits once', async (errorCode, generateSecondClip) => {
    const { owner, renders } = await createVideoOwner();
    const generateClip = jest.fn(generateSecondClip).mockImplementationOnce(returnSquareClip);
    const jobId = await queueVideoJob(owner, renders);

    await runJob(owner, jobId, { generateClip });

    expect(await runJob(owner, jobId, { generateClip })).toMatchObject({ status: 'failed', errorCode });
    expect(await getLedgerDeltas(owner)).toEqual([6, -5, 5]);
});

test('the charge and the refund of a video record its job type', async () => {
    const { owner, renders } = await createVideoOwner();
    const jobId = await queueVideoJob(owner, renders);

    await runJob(owner, jobId, { generateClip: failRequest });

    const entries = await listRecords(owner.backend, 'creditLedger', { jobId });
    expect(entries.map(({ jobType }) => jobType)).toEqual(['video', 'video']);
});

test('withdrawing consent between two clips sends no further clip and refunds', async () => {
    const { owner, renders } = await createVideoOwner();
    const generateClip = jest.fn(() => withdrawConsent(owner, 'video_generation').then(returnSquareClip));

    const job = await runJob(owner, await queueVideoJob(owner, renders), { generateClip });

    expect(generateClip).toHaveBeenCalledTimes(1);
    expect(job.errorCode).toBe('consent_withdrawn');
    expect(await getLedgerDeltas(owner)).toEqual([6, -5, 5]);
});

test('withdrawing video consent leaves image jobs alone', async () => {
    const { owner, photo, renders } = await createVideoOwner();
    const [videoJobId, imageJobId] = [await queueVideoJob(owner, renders), await queueImageJob(owner, photo)];

    await withdrawConsent(owner, 'video_generation');

    expect((await getJob(owner, videoJobId)).status).toBe('canceled');
    expect((await runJob(owner, imageJobId)).status).toBe('succeeded');
});

test('without ffmpeg the job is refused before any charge', async () => {
    const { owner, renders } = await createVideoOwner();

    await expect(queueVideoJob(owner, renders, { ffmpegPath: './missing-ffmpeg' })).rejects.toMatchObject({
        code: 'video_unavailable',
    });
    expect(await getLedgerDeltas(owner)).toEqual([6]);
});

test('refuses a photo among the renders', async () => {
    const { owner, photo, renders } = await createVideoOwner();

    await expect(queueVideoJob(owner, [...renders, photo])).rejects.toMatchObject({ code: 'invalid_input' });
});
