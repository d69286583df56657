import { warn } from 'firebase-functions/logger';

import type { GenerationJob } from '@/domain/records/generationJob';

import type { JobQueue } from './JobQueue';

/** Never rejects: the jobs are already committed and charged, and `sweepJobs` replaces a lost task. */
export const enqueueJobs = async (jobQueue: JobQueue, jobs: GenerationJob[]): Promise<void> => {
    await Promise.all(
        jobs.map(({ id }) => jobQueue.enqueue(id).catch((error) => warn(`enqueue failed for job ${id}`, error))),
    );
};
