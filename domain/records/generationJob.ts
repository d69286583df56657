import { z } from 'zod';

import { jobErrorCodeSchema } from '../errors/jobErrors';
import { aspectRatioSchema } from '../marks/aspectRatio';
import { useTypeSchema } from './consent';
import { idSchema, projectChildFields, timestampSchema } from './fields';
import { storedImageSchema } from './storedImage';

export const jobTypeSchema = z.enum(['image', 'video']);
const jobStatusSchema = z.enum(['queued', 'running', 'succeeded', 'failed', 'canceled']);

export const generationJobSchema = z.object({
    ...projectChildFields,
    type: jobTypeSchema,
    /** Shared by the variants of one request, and by their retries. It is the id of an image job's `jobRequests` record. */
    requestId: idSchema,
    variantNumber: z.int().positive(),
    variantCount: z.int().positive(),
    inputAssetIds: z.array(idSchema),
    /** The first input: the job's thumbnail, and the "Before" of its result. */
    sourceImage: storedImageSchema,
    sourceScanId: idSchema.nullable(),
    parentVersionId: idSchema.nullable(),
    /** Empty for a video. */
    prompt: z.string(),
    aspect: aspectRatioSchema,
    durationSeconds: z.number().nullable(),
    requiredUseTypes: z.array(useTypeSchema),
    creditsCost: z.int().positive(),

    status: jobStatusSchema,
    /** From 0 to 1. */
    progress: z.number(),
    errorCode: jobErrorCodeSchema.nullable(),
    resultImage: storedImageSchema.nullable(),
    /** The saved render, which is also the id of its version, or the video. */
    resultAssetId: idSchema.nullable(),
    /** True once the video `resultAssetId` has been deleted. */
    isResultDeleted: z.boolean().default(false),
    versionNumber: z.int().nullable(),
    retryJobId: idSchema.nullable(),
    isReported: z.boolean(),
    createdAt: timestampSchema,
    /** When the job entered `status`. */
    statusChangedAt: timestampSchema,
});

export type JobType = z.infer<typeof jobTypeSchema>;
export type JobStatus = z.infer<typeof jobStatusSchema>;
export type GenerationJob = z.infer<typeof generationJobSchema>;

export const ACTIVE_JOB_STATUSES: JobStatus[] = ['queued', 'running'];

export const isJobActive = ({ status }: GenerationJob): boolean => ACTIVE_JOB_STATUSES.includes(status);

export const isJobRetryable = ({ status, retryJobId }: GenerationJob): boolean =>
    status === 'failed' && retryJobId === null;
