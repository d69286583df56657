import { sortBy } from 'es-toolkit';

import type { GenerationJob } from '../records/generationJob';
import type { Version } from '../records/version';

/** Follows `assetId` back through `versions` to the earliest source that they name. */
export const findRootAssetId = (assetId: string, versions: Version[]): string => {
    const version = versions.find((candidate) => candidate.assetId === assetId);
    return version === undefined ? assetId : findRootAssetId(version.sourceAssetId, versions);
};

/** The user's image jobs that are in progress or await a decision, oldest first. */
export const listOpenJobs = (jobs: GenerationJob[], userId: string): GenerationJob[] =>
    sortBy(
        jobs.filter(
            ({ type, ownerId, status, versionNumber, retryJobId }) =>
                type === 'image' &&
                ownerId === userId &&
                status !== 'canceled' &&
                versionNumber === null &&
                retryJobId === null,
        ),
        ['createdAt', 'variantNumber'],
    );

/** One job per variant of a request: its latest attempt. */
export const listVariants = (requestJobs: GenerationJob[]): GenerationJob[] =>
    sortBy(
        requestJobs.filter(({ retryJobId }) => retryJobId === null),
        ['variantNumber'],
    );
