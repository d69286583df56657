import { getProjectPrefix } from '@/domain/storageKeys';
import { listRecords } from '@/functions/src/database/readRecords';

import { handlerBackend } from '../support/backends';
import { createJobOwner, getBalance, queueImageJob, runJob } from '../support/fixtures/jobs';
import { runOperationAs } from '../support/runOperationAs';

/** The owner started with 3 credits, and had one finished job and two queued ones. */
const deleteProjectWithJobs = async () => {
    const { owner, project, photo } = await createJobOwner(handlerBackend, { creditBalance: 3 });
    await runJob(owner, await queueImageJob(owner, photo, { variantCount: 3 }));
    await runOperationAs(owner, 'deleteProject', { projectId: project.id });
    return { owner, projectId: project.id };
};

test('deleting a project refunds its queued jobs', async () => {
    const { owner } = await deleteProjectWithJobs();

    expect(await getBalance(owner)).toBe(2);
});

test('deleting a project leaves no job, request or result file', async () => {
    const { owner, projectId } = await deleteProjectWithJobs();

    expect(await listRecords(handlerBackend, 'generationJobs', { projectId })).toEqual([]);
    expect(await listRecords(handlerBackend, 'jobRequests', { projectId })).toEqual([]);
    expect(await handlerBackend.objectStore.list(getProjectPrefix({ ...owner, projectId }))).toEqual([]);
});
