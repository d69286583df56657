import type { Firestore } from 'firebase-admin/firestore';

import { listValidRecords } from '../database/readRecords';
import { cancelQueuedJobs, type JobScope } from './cancelQueuedJobs';
import { endJobWithRefund } from './endJobWithRefund';

/**
 * Refunds the matching jobs when their owner can no longer get a result. The worker of a running one then sends
 * nothing more and deletes what it has stored. Queued jobs go first, so that one that starts meanwhile is found too.
 */
export const endActiveJobs = async (firestore: Firestore, jobScope: JobScope): Promise<void> => {
    await cancelQueuedJobs(firestore, jobScope);
    for (const { id } of await listValidRecords(firestore, 'generationJobs', { ...jobScope, status: 'running' })) {
        await endJobWithRefund(firestore, {
            jobId: id,
            expectedStatus: 'running',
            status: 'failed',
            errorCode: 'job_access_lost',
        });
    }
};
