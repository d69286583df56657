import { partition } from 'es-toolkit';

import { ACTIVE_JOB_STATUSES, type GenerationJob } from '@/domain/records/generationJob';

import { processEachRecord } from '../database/processEachRecord';
import { listValidRecords } from '../database/readRecords';
import type { Dependencies } from '../dependencies';
import { deleteObjectsUnder } from '../media/deleteObjects';
import { endJobWithRefund } from './endJobWithRefund';
import { enqueueJobs } from './enqueueJobs';
import { getResultPrefix } from './jobMedia';
import { QUEUE_TIMEOUT_MS, REENQUEUE_DELAY_MS, RUN_TIMEOUTS_MS, WORKER_GRACE_MS } from './timeouts';

const getDeadline = ({ status, type, statusChangedAt }: GenerationJob): number =>
    statusChangedAt + (status === 'queued' ? QUEUE_TIMEOUT_MS : RUN_TIMEOUTS_MS[type] + WORKER_GRACE_MS);

/** Fails and refunds overdue jobs, and enqueues again those whose task may have been lost. */
export const sweepJobs = async ({ firestore, jobQueue, objectStore }: Dependencies, now: number): Promise<void> => {
    const jobs = await listValidRecords(firestore, 'generationJobs', { status: ACTIVE_JOB_STATUSES });
    const [overdueJobs, currentJobs] = partition(jobs, (job) => getDeadline(job) < now);

    await enqueueJobs(
        jobQueue,
        currentJobs.filter((job) => job.status === 'queued' && job.statusChangedAt + REENQUEUE_DELAY_MS < now),
    );
    await processEachRecord(overdueJobs, async (job) => {
        const status = await endJobWithRefund(firestore, {
            jobId: job.id,
            expectedStatus: job.status === 'queued' ? 'queued' : 'running',
            status: 'failed',
            errorCode: 'job_interrupted',
        });
        if (status === 'failed') await deleteObjectsUnder(objectStore, getResultPrefix(job));
    });
};
