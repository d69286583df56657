import type { Firestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import { getErrorCode } from '@/domain/errors/DomainError';
import { jobErrorCodeSchema, type JobErrorCode } from '@/domain/errors/jobErrors';
import type { GenerationJob } from '@/domain/records/generationJob';

import type { RequestControls } from '../ai/AiProcessor';
import { assertConsent } from '../consent/assertConsent';
import { findRecord } from '../database/readRecords';
import { runTransaction, updateRecord } from '../database/writeRecords';
import type { Dependencies } from '../dependencies';
import { deleteObjectsUnder } from '../media/deleteObjects';
import { completeJob } from './completeJob';
import { createProgressWriter } from './createProgressWriter';
import { endJobWithRefund } from './endJobWithRefund';
import { getRunningJob } from './getRunningJob';
import { generateImage } from './image/generateImage';
import { getResultPrefix } from './jobMedia';
import { RUN_TIMEOUTS_MS } from './timeouts';
import { generateVideo } from './video/generateVideo';

const GENERATORS = { image: generateImage, video: generateVideo };

/** Resolves to null for a canceled or deleted job, and for every delivery but the first. */
const claimJob = (firestore: Firestore, jobId: string): Promise<GenerationJob | null> =>
    runTransaction(firestore, async (scope) => {
        const job = await findRecord(scope, 'generationJobs', jobId);
        if (job?.status !== 'queued') return null;
        updateRecord(scope, 'generationJobs', { id: jobId, status: 'running', statusChangedAt: Date.now() });
        return job;
    });

const getJobErrorCode = (error: unknown, signal: AbortSignal): JobErrorCode => {
    if (signal.aborted) return 'processor_timeout';
    const code = getErrorCode(error);
    if (code === 'consent_required') return 'consent_withdrawn';
    if (code === 'not_found') return 'job_input_missing';
    return jobErrorCodeSchema.catch('job_interrupted').parse(code);
};

/** Takes a queued job to `succeeded`, or to `failed` with a refund. */
export const runGenerationJob = async (dependencies: Dependencies, jobId: string): Promise<void> => {
    const { firestore, objectStore, aiProcessor } = dependencies;
    const job = await claimJob(firestore, jobId);
    if (job === null) return;

    const progressWriter = createProgressWriter(firestore, jobId);
    const consentCheck = { userId: job.ownerId, useTypes: job.requiredUseTypes, processorName: aiProcessor.name };
    const controls: RequestControls = {
        assertMaySend: async () => {
            await Promise.all([assertConsent(dependencies, consentCheck), getRunningJob(dependencies, jobId)]);
        },
        onProgress: progressWriter.report,
        signal: AbortSignal.timeout(RUN_TIMEOUTS_MS[job.type]),
    };
    try {
        const result = await GENERATORS[job.type](dependencies, job, controls).finally(progressWriter.flush);
        await completeJob(firestore, jobId, result);
    } catch (error) {
        warn(`job ${jobId} failed`, error);
        const errorCode = getJobErrorCode(error, controls.signal);
        const status = await endJobWithRefund(firestore, {
            jobId,
            expectedStatus: 'running',
            status: 'failed',
            errorCode,
        });
        // A commit can succeed although its reply is lost, and then the result must stay.
        if (status !== 'succeeded') await deleteObjectsUnder(objectStore, getResultPrefix(job));
    }
};
