import { DomainError } from '@/domain/errors/DomainError';

import type { OperationHandler } from '../operations/types';
import { endJobWithRefund } from './endJobWithRefund';
import { getOwnJob } from './getOwnJob';

export const cancelJob: OperationHandler<'cancelJob'> = async (context, input) => {
    const { id: jobId } = await getOwnJob(context, { ...input, userId: context.userId });
    const ending = { jobId, expectedStatus: 'queued', status: 'canceled', errorCode: null } as const;
    const status = await endJobWithRefund(context.firestore, ending);
    if (status !== 'canceled') throw new DomainError('job_already_started', `job ${jobId} has status ${status}`);
    return null;
};
