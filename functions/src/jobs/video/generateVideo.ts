import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DomainError } from '@/domain/errors/DomainError';
import type { GenerationJob } from '@/domain/records/generationJob';
import type { StoredImage } from '@/domain/records/storedImage';

import type { RequestControls } from '../../ai/AiProcessor';
import { getRecord } from '../../database/readRecords';
import type { Dependencies } from '../../dependencies';
import { loadSharp } from '../../media/loadSharp';
import { storeImageCopies } from '../../media/storeImage';
import { getResultPrefix, readJobInput } from '../jobMedia';
import { fitOnFrame } from './fitOnFrame';
import { runFfmpeg } from './runFfmpeg';
import { buildJoinArguments, planVideo, type VideoPlan } from './videoPlan';
import { withTemporaryDirectory } from './withTemporaryDirectory';

/** The part of the progress bar that the clips fill. Joining them fills the rest. */
const CLIP_PROGRESS_SHARE = 0.8;

type VideoWork = { plan: VideoPlan; directory: string; controls: RequestControls };

/** One clip at a time, so that a withdrawal of consent stops the next one. Resolves to the clips' paths. */
const generateClips = async (
    { aiProcessor }: Dependencies,
    images: Buffer[],
    { plan, directory, controls }: VideoWork,
): Promise<string[]> => {
    const clipPaths: string[] = [];
    for (const [index, image] of images.entries()) {
        const onProgress = (fraction: number): void =>
            controls.onProgress(((index + fraction) / images.length) * CLIP_PROGRESS_SHARE);

        await controls.assertMaySend();
        const request = { image, size: plan.frame, durationSeconds: plan.clipSeconds };
        const clipPath = path.join(directory, `clip-${index}.mp4`);
        await writeFile(clipPath, await aiProcessor.generateClip(request, { ...controls, onProgress }));
        clipPaths.push(clipPath);
        onProgress(1);
    }
    return clipPaths;
};

const joinClips = async (
    { ffmpegPath }: Dependencies,
    clipPaths: string[],
    { plan, directory, controls }: VideoWork,
): Promise<Buffer> => {
    const outputPath = path.join(directory, 'video.mp4');
    await runFfmpeg({
        ffmpegPath,
        ffmpegArguments: buildJoinArguments(plan, clipPaths, outputPath),
        signal: controls.signal,
        onOutputSeconds: (seconds) =>
            controls.onProgress(CLIP_PROGRESS_SHARE + (1 - CLIP_PROGRESS_SHARE) * (seconds / plan.durationSeconds)),
    }).catch((cause) => {
        throw new DomainError('processor_bad_result', `ffmpeg could not join ${clipPaths.length} clips`, { cause });
    });
    return readFile(outputPath);
};

/** Resolves to the stored MP4, whose preview and thumbnail are its poster. */
export const generateVideo = async (
    dependencies: Dependencies,
    job: GenerationJob,
    controls: RequestControls,
): Promise<StoredImage> => {
    const { objectStore } = dependencies;
    if (job.durationSeconds === null) throw new Error(`video job ${job.id} has no durationSeconds`);

    const renders = await Promise.all(job.inputAssetIds.map((id) => getRecord(dependencies, 'assets', id)));
    const plan = planVideo(renders, job.durationSeconds);
    const images = await Promise.all(
        renders.map(async ({ previewKey }) => fitOnFrame(await readJobInput(objectStore, previewKey), plan.frame)),
    );
    const videoBytes = await withTemporaryDirectory(async (directory) => {
        const work = { plan, directory, controls };
        return joinClips(dependencies, await generateClips(dependencies, images, work), work);
    });

    const sharp = await loadSharp();
    const keyPrefix = getResultPrefix(job);
    const storageKey = `${keyPrefix}video.mp4`;
    const [poster] = await Promise.all([
        storeImageCopies(objectStore, { keyPrefix, source: sharp(images[0]) }),
        objectStore.write(storageKey, videoBytes, 'video/mp4'),
    ]);
    return { ...poster, ...plan.frame, storageKey, byteSize: videoBytes.length };
};
