import type { Firestore } from 'firebase-admin/firestore';

import type { GenerationJob } from '@/domain/records/generationJob';
import type { StoredImage } from '@/domain/records/storedImage';

import { addActivityEvent } from '../activity/addActivityEvent';
import { createRecord, runTransaction, updateRecord, type TransactionScope } from '../database/writeRecords';
import { findMembership, getOpenProject } from '../operations/access';
import { getRunningJob } from './getRunningJob';

const addVideoAsset = async (scope: TransactionScope, job: GenerationJob, video: StoredImage): Promise<void> => {
    const { id, workspaceId, projectId, sourceScanId, durationSeconds } = job;
    const [project, actor] = await Promise.all([
        getOpenProject(scope, job),
        findMembership(scope, { workspaceId, userId: job.ownerId }),
    ]);
    const createdAt = Date.now();
    createRecord(scope, 'assets', {
        ...video,
        id,
        workspaceId,
        projectId,
        // The job's owner may have left the workspace while it ran.
        ownerId: actor?.userId ?? project.ownerId,
        kind: 'video',
        sourceScanId,
        durationSeconds,
        createdAt,
    });
    updateRecord(scope, 'projects', { id: projectId, updatedAt: createdAt });
    if (actor === null) return;
    addActivityEvent(scope, { actor, type: 'video_created', targetId: id, targetName: project.name, projectId });
};

/** Rejects unless the job is still running. An image waits on its job to be saved; a video is saved at once. */
export const completeJob = (firestore: Firestore, jobId: string, resultImage: StoredImage): Promise<void> =>
    runTransaction(firestore, async (scope) => {
        const job = await getRunningJob(scope, jobId);
        if (job.type === 'video') await addVideoAsset(scope, job, resultImage);
        updateRecord(scope, 'generationJobs', {
            id: jobId,
            status: 'succeeded',
            progress: 1,
            resultImage,
            resultAssetId: job.type === 'video' ? jobId : null,
            statusChangedAt: Date.now(),
        });
    });
