import { fitSize, limitSize, type Size } from '@/domain/fitSize';
import { MAX_PHOTO_SIDE_PX } from '@/domain/limits';
import { getCropRectangle } from '@/domain/marks/aspectRatio';
import type { GenerationJob } from '@/domain/records/generationJob';
import { parseRequestMarks } from '@/domain/records/jobRequest';
import type { StoredImage } from '@/domain/records/storedImage';

import type { RequestControls } from '../../ai/AiProcessor';
import { decodeResultImage } from '../../ai/decodeResultImage';
import { getRecord } from '../../database/readRecords';
import type { Dependencies } from '../../dependencies';
import { loadSharp } from '../../media/loadSharp';
import { getResultPrefix, readJobInput } from '../jobMedia';
import { buildEditImages } from './buildEditImages';
import { blendEdit, computeEditWeights } from './compositeMasked';
import { decodeRgb } from './rgbImage';
import { storeResult } from './storeResult';

/** The part of the progress bar that the processor's work fills. */
const PROCESSOR_PROGRESS_SHARE = 0.95;

/** The largest size with the proportions of `crop` that fits in `result`, so that a result is never enlarged. */
const getWholeImageSize = (crop: Size, result: Size): Size => limitSize(fitSize(crop, result), MAX_PHOTO_SIDE_PX);

export const generateImage = async (
    { aiProcessor, firestore, objectStore }: Dependencies,
    job: GenerationJob,
    controls: RequestControls,
): Promise<StoredImage> => {
    const sharp = await loadSharp();
    const crop = getCropRectangle(job.sourceImage, job.aspect);
    const [request, source] = await Promise.all([
        getRecord({ firestore }, 'jobRequests', job.requestId),
        readJobInput(objectStore, job.sourceImage.storageKey).then((bytes) => decodeRgb(sharp(bytes).extract(crop))),
    ]);
    const marks = parseRequestMarks(request);
    const [editImages, weights, references] = await Promise.all([
        buildEditImages(source, marks, crop),
        request.isRestUnchanged ? computeEditWeights(marks, crop) : null,
        Promise.all(
            request.references.map(async ({ name, image }) => ({
                name,
                image: await readJobInput(objectStore, image.thumbnailKey),
            })),
        ),
    ]);

    await controls.assertMaySend();
    const resultBytes = await aiProcessor.editImage(
        { ...editImages, prompt: job.prompt, references },
        { ...controls, onProgress: (fraction) => controls.onProgress(fraction * PROCESSOR_PROGRESS_SHARE) },
    );

    const edit = await decodeResultImage(resultBytes, (pipeline, resultSize) => {
        const { width, height } = weights === null ? getWholeImageSize(crop, resultSize) : crop;
        return decodeRgb(pipeline.resize(width, height, { fit: 'cover' }));
    });
    const keyPrefix = getResultPrefix(job);
    if (weights === null) return storeResult(objectStore, { keyPrefix, image: edit, isLossless: false });

    blendEdit(source, edit, weights);
    return storeResult(objectStore, { keyPrefix, image: source, isLossless: true });
};
