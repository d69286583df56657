import type { GenerationJob, JobStatus } from '@/domain/records/generationJob';
import { formatCount } from '@/util/text';

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
    queued: 'Queued',
    running: 'Generating',
    succeeded: 'Ready',
    failed: 'Failed',
    canceled: 'Canceled',
};

export const describeRequest = ({ type, prompt, inputAssetIds, durationSeconds }: GenerationJob): string =>
    type === 'image' ? prompt : `${durationSeconds}-second video from ${formatCount(inputAssetIds.length, 'render')}`;

export const describeCredits = ({ status, creditsCost }: GenerationJob): string => {
    const credits = formatCount(creditsCost, 'credit');
    return status === 'failed' || status === 'canceled' ? `${credits} refunded` : credits;
};

export const describeVariant = ({ variantNumber, variantCount }: GenerationJob): string | null =>
    variantCount > 1 ? `Variant ${variantNumber} of ${variantCount}` : null;
