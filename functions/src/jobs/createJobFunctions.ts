import type { App } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { onTaskDispatched } from 'firebase-functions/v2/tasks';

import type { Dependencies } from '../dependencies';
import type { JobQueue } from './JobQueue';
import { runGenerationJob } from './runGenerationJob';
import { sweepJobs } from './sweepJobs';
import { TASK_TIMEOUT_SECONDS } from './timeouts';

const TASK_FUNCTION_NAME = 'runGenerationJob';

type JobTask = { jobId: string };

export const createTaskJobQueue = (app: App): JobQueue => {
    const taskQueue = getFunctions(app).taskQueue<JobTask>(TASK_FUNCTION_NAME);
    return { enqueue: (jobId) => taskQueue.enqueue({ jobId }, { dispatchDeadlineSeconds: TASK_TIMEOUT_SECONDS }) };
};

export const createJobFunctions = (
    getDependencies: () => Dependencies,
    maxConcurrentJobCount: number,
): Record<string, unknown> => ({
    [TASK_FUNCTION_NAME]: onTaskDispatched<JobTask>(
        {
            rateLimits: { maxConcurrentDispatches: maxConcurrentJobCount },
            retryConfig: { maxAttempts: 3, minBackoffSeconds: 5 },
            timeoutSeconds: TASK_TIMEOUT_SECONDS,
            memory: '4GiB',
            concurrency: 4,
        },
        ({ data }) => runGenerationJob(getDependencies(), data.jobId),
    ),
    sweepJobs: onSchedule({ schedule: 'every 2 minutes', timeoutSeconds: 110 }, () =>
        sweepJobs(getDependencies(), Date.now()),
    ),
});
