import { randomUUID } from 'node:crypto';

import { DomainError } from '@/domain/errors/DomainError';
import { isJobRetryable } from '@/domain/records/generationJob';

import { runTransaction, updateRecord } from '../database/writeRecords';
import { assertStorageAvailable } from '../media/assertStorageAvailable';
import { getWorkspaceRecord } from '../operations/access';
import type { OperationHandler } from '../operations/types';
import { addJobs } from './addJobs';
import { enqueueJobs } from './enqueueJobs';
import { getOwnJob } from './getOwnJob';
import { assertFfmpegAvailable } from './video/runFfmpeg';

export const retryJob: OperationHandler<'retryJob'> = async (context, { workspaceId, jobId }) => {
    const ownJob = { workspaceId, jobId, userId: context.userId };
    const { type, inputAssetIds } = await getOwnJob(context, ownJob);
    await Promise.all([
        ...inputAssetIds.map((id) => getWorkspaceRecord(context, 'assets', { workspaceId, id })),
        assertStorageAvailable(context),
        type === 'video' && assertFfmpegAvailable(context.ffmpegPath),
    ]);

    const { retryJobId, newJobs } = await runTransaction(context.firestore, async (scope) => {
        const job = await getOwnJob(scope, ownJob);
        if (job.retryJobId !== null) return { retryJobId: job.retryJobId, newJobs: [] };
        if (!isJobRetryable(job)) throw new DomainError('job_not_retryable', `job ${jobId} has status ${job.status}`);

        const variant = { id: randomUUID(), variantNumber: job.variantNumber };
        const processorName = context.aiProcessor.name;
        const jobs = await addJobs(scope, { template: job, variants: [variant], processorName });
        updateRecord(scope, 'generationJobs', { id: jobId, retryJobId: variant.id });
        return { retryJobId: variant.id, newJobs: jobs };
    });
    await enqueueJobs(context.jobQueue, newJobs);
    return { jobId: retryJobId };
};
