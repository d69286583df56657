import { sortBy } from 'es-toolkit';

import { isJobRetryable, type GenerationJob } from '../records/generationJob';
import type { Version } from '../records/version';

/** Follows `assetId` back through `versions` to the earliest source that they name. */
export const findRootAssetId = (assetId: string, versions: Version[]): string => {
    const version = versions.find((candidate) => candidate.assetId === assetId);
    return version === undefined ? assetId : findRootAssetId(version.sourceAssetId, versions);
};

/** The user's image jobs that are in progress or await a decision, oldest first. A later request hides a failed job. */
export const listOpenJobs = (jobs: GenerationJob[], userId: string): GenerationJob[] => {
    const ownJobs = sortBy(
        jobs.filter(({ type, ownerId }) => type === 'image' && ownerId === userId),
        ['createdAt', 'variantNumber'],
    );
    const latestRequestId = ownJobs.at(-1)?.requestId;
    return ownJobs.filter((job) =>
        job.status === 'failed'
            ? isJobRetryable(job) && job.requestId === latestRequestId
            : job.status !== 'canceled' && job.versionNumber === null,
    );
};

/** One job per variant of a request: its latest attempt. */
export const listVariants = (requestJobs: GenerationJob[]): GenerationJob[] =>
    sortBy(
        requestJobs.filter(({ retryJobId }) => retryJobId === null),
        ['variantNumber'],
    );
