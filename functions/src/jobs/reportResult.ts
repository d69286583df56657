import { warn } from 'firebase-functions/logger';

import { DomainError } from '@/domain/errors/DomainError';

import { runTransaction, updateRecord } from '../database/writeRecords';
import { getWorkspaceRecord } from '../operations/access';
import type { OperationHandler } from '../operations/types';

/** Any member who can see a result can report it. The operator alerts on the log entry. */
export const reportResult: OperationHandler<'reportResult'> = async ({ firestore, userId }, { workspaceId, jobId }) => {
    const storageKey = await runTransaction(firestore, async (scope) => {
        const { resultImage, status } = await getWorkspaceRecord(scope, 'generationJobs', { workspaceId, id: jobId });
        if (resultImage === null) throw new DomainError('job_has_no_result', `job ${jobId} has status ${status}`);
        updateRecord(scope, 'generationJobs', { id: jobId, isReported: true });
        return resultImage.storageKey;
    });
    warn('result_reported', { jobId, workspaceId, storageKey, reporterId: userId });
    return null;
};
