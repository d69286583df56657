import type { Firestore } from 'firebase-admin/firestore';

import type { JobErrorCode } from '@/domain/errors/jobErrors';
import type { JobStatus } from '@/domain/records/generationJob';

import { addLedgerEntry } from '../credits/ledger';
import { findRecord } from '../database/readRecords';
import { runTransaction, updateRecord } from '../database/writeRecords';

type JobEnding = {
    jobId: string;
    expectedStatus: 'queued' | 'running';
    status: 'failed' | 'canceled';
    errorCode: JobErrorCode | null;
};

/**
 * Ends and refunds a job that is still in `expectedStatus`, and otherwise changes nothing, so no job is refunded twice.
 * Resolves to the job's status afterwards, or to null when it no longer exists.
 */
export const endJobWithRefund = (
    firestore: Firestore,
    { jobId, expectedStatus, status, errorCode }: JobEnding,
): Promise<JobStatus | null> =>
    runTransaction(firestore, async (scope) => {
        const job = await findRecord(scope, 'generationJobs', jobId);
        if (job?.status !== expectedStatus) return job?.status ?? null;

        updateRecord(scope, 'generationJobs', { id: jobId, status, errorCode, statusChangedAt: Date.now() });
        const entry = { id: `refund_${jobId}`, userId: job.ownerId, delta: job.creditsCost, jobId };
        addLedgerEntry(scope, { ...entry, jobType: job.type, reason: 'refund' });
        return status;
    });
