import { z } from 'zod';

import {
    MAX_REFERENCE_COUNT,
    MAX_VARIANT_COUNT,
    MAX_VIDEO_RENDER_COUNT,
    MAX_VIDEO_SECONDS,
    MIN_VIDEO_RENDER_COUNT,
    MIN_VIDEO_SECONDS,
} from '../jobs/limits';
import { MAX_PROMPT_LENGTH } from '../limits';
import { aspectRatioSchema } from '../marks/aspectRatio';
import { marksSchema } from '../marks/mark';
import { useTypeSchema } from '../records/consent';
import { idSchema } from '../records/fields';
import { referenceIdSchema } from '../records/jobRequest';
import { versionNoteSchema } from '../records/version';
import type { OperationDefinitions } from './definition';

const jobFields = { workspaceId: idSchema, jobId: idSchema };
const requestFields = { workspaceId: idSchema, requestId: z.uuid() };

export const JOB_OPERATIONS = {
    /** Queues one job per variant, all or none. */
    createImageJobs: {
        permission: 'editContent',
        input: z.object({
            ...requestFields,
            sourceAssetId: idSchema,
            prompt: z.string().trim().min(1).max(MAX_PROMPT_LENGTH),
            aspect: aspectRatioSchema,
            marks: marksSchema,
            /** Has no effect without brush marks. */
            isRestUnchanged: z.boolean(),
            references: z.array(referenceIdSchema).max(MAX_REFERENCE_COUNT),
            variantCount: z.int().min(1).max(MAX_VARIANT_COUNT),
        }),
        output: z.object({ jobIds: z.array(idSchema) }),
    },
    createVideoJob: {
        permission: 'editContent',
        input: z.object({
            ...requestFields,
            projectId: idSchema,
            /** Saved renders of the project, in playing order. */
            assetIds: z.array(idSchema).min(MIN_VIDEO_RENDER_COUNT).max(MAX_VIDEO_RENDER_COUNT),
            durationSeconds: z.int().min(MIN_VIDEO_SECONDS).max(MAX_VIDEO_SECONDS),
        }),
        output: z.object({ jobId: idSchema }),
    },
    cancelJob: { permission: 'editContent', input: z.object(jobFields), output: z.null() },
    /** Returns the new job. A failed job is retried once, so repeating the call returns the same one. */
    retryJob: { permission: 'editContent', input: z.object(jobFields), output: z.object({ jobId: idSchema }) },
    saveRender: {
        permission: 'editContent',
        input: z.object({ ...jobFields, note: versionNoteSchema }),
        output: z.object({ versionId: idSchema, versionNumber: z.int() }),
    },
    reportResult: { permission: 'view', input: z.object(jobFields), output: z.null() },

    getProcessorName: { permission: null, input: z.object({}), output: z.object({ processorName: z.string() }) },
    setConsent: {
        permission: null,
        input: z.discriminatedUnion('granted', [
            z.object({
                useType: useTypeSchema,
                granted: z.literal(true),
                processorName: z.string(),
                disclosureVersion: z.int(),
            }),
            z.object({ useType: useTypeSchema, granted: z.literal(false) }),
        ]),
        output: z.null(),
    },
} satisfies OperationDefinitions;
