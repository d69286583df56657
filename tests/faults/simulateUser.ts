import { setTimeout } from 'node:timers/promises';

import { DomainError } from '@/domain/errors/DomainError';
import { isJobRetryable } from '@/domain/records/generationJob';

import { listJobs, queueImageJob } from '../support/fixtures/jobs';
import { runOperationAs } from '../support/runOperationAs';

const MAX_STEP_COUNT = 400;
const MAX_PAUSE_MS = 4000;

/** A refusal, such as canceling a job that has started, is part of the run. Any other error fails it. */
const ignoreRefusal = (error) => {
    if (!(error instanceof DomainError)) throw error;
};

export const saveResults = async (user, jobs) => {
    for (const { id: jobId } of jobs.filter((job) => job.status === 'succeeded' && job.versionNumber === null)) {
        await runOperationAs(user, 'saveRender', { jobId, note: '' });
    }
};

/** Generates, cancels, retries, saves and withdraws consent at random until the user has `jobCount` jobs. */
export const simulateUser = async ({ user, photo, consent }, { jobCount, getRandom }) => {
    for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex++) {
        const jobs = await listJobs(user);
        if (jobs.length >= jobCount) return;

        const queuedJob = jobs.find(({ status }) => status === 'queued');
        const failedJob = jobs.find(isJobRetryable);
        const roll = getRandom();
        if (roll < 0.03) {
            await consent.withdraw();
        } else if (roll < 0.15 && queuedJob) {
            await runOperationAs(user, 'cancelJob', { jobId: queuedJob.id }).catch(ignoreRefusal);
        } else if (roll < 0.3 && failedJob) {
            await runOperationAs(user, 'retryJob', { jobId: failedJob.id }).catch(ignoreRefusal);
        } else if (roll < 0.6) {
            await saveResults(user, jobs);
        } else {
            const variantCount = Math.min(1 + Math.floor(getRandom() * 4), jobCount - jobs.length);
            await queueImageJob(user, photo, { variantCount }).catch((error) =>
                error.code === 'consent_required' ? consent.grant() : ignoreRefusal(error),
            );
        }
        await setTimeout(getRandom() * MAX_PAUSE_MS);
    }
};
