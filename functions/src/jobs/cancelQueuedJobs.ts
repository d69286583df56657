import type { Firestore } from 'firebase-admin/firestore';

import type { UseType } from '@/domain/records/consent';

import { listValidRecords } from '../database/readRecords';
import { endJobWithRefund } from './endJobWithRefund';

export type JobScope = { ownerId: string; workspaceId?: string } | { workspaceId: string } | { projectId: string };

/** `useType` narrows to the jobs that need that consent, and marks it as withdrawn. */
type JobSelection = JobScope & { useType?: UseType };

/** Cancels and refunds the matching queued jobs. One that starts meanwhile keeps running. */
export const cancelQueuedJobs = async (firestore: Firestore, { useType, ...filters }: JobSelection): Promise<void> => {
    const jobs = await listValidRecords(firestore, 'generationJobs', { ...filters, status: 'queued' });
    const errorCode = useType === undefined ? null : 'consent_withdrawn';
    // One at a time, because the refunds of one user contend for one balance.
    for (const { id: jobId, requiredUseTypes } of jobs) {
        if (useType !== undefined && !requiredUseTypes.includes(useType)) continue;
        await endJobWithRefund(firestore, { jobId, expectedStatus: 'queued', status: 'canceled', errorCode });
    }
};
