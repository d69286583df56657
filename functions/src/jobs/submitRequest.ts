import { range } from 'es-toolkit';

import { DomainError } from '@/domain/errors/DomainError';
import type { JobRequest } from '@/domain/records/jobRequest';

import { findRecord } from '../database/readRecords';
import { createRecord, runTransaction } from '../database/writeRecords';
import { assertStorageAvailable } from '../media/assertStorageAvailable';
import type { OperationContext } from '../operations/types';
import { addJobs, type JobTemplate } from './addJobs';
import { enqueueJobs } from './enqueueJobs';

export const getJobId = (requestId: string, variantNumber: number): string => `${requestId}-${variantNumber}`;

const listVariants = ({ requestId, variantCount }: JobTemplate): { id: string; variantNumber: number }[] =>
    range(1, variantCount + 1).map((variantNumber) => ({ id: getJobId(requestId, variantNumber), variantNumber }));

/** Creates and enqueues a request's jobs, and resolves to their ids. A repeated `requestId` creates nothing. */
export const submitRequest = async (
    context: OperationContext,
    template: JobTemplate,
    request: JobRequest | null,
): Promise<string[]> => {
    await assertStorageAvailable(context);
    const { variants, newJobs } = await runTransaction(context.firestore, async (scope) => {
        const existingJob = await findRecord(scope, 'generationJobs', getJobId(template.requestId, 1));
        if (existingJob !== null) {
            if (existingJob.ownerId !== template.ownerId || existingJob.projectId !== template.projectId) {
                throw new DomainError('invalid_input', `requestId ${template.requestId} is already in use`);
            }
            return { variants: listVariants(existingJob), newJobs: [] };
        }

        const processorName = context.aiProcessor.name;
        const jobs = await addJobs(scope, { template, variants: listVariants(template), processorName });
        if (request !== null) createRecord(scope, 'jobRequests', request);
        return { variants: jobs, newJobs: jobs };
    });
    await enqueueJobs(context.jobQueue, newJobs);
    return variants.map(({ id }) => id);
};
