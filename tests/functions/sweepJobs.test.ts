import { connectAdmin } from '@/dev/stack/connectAdmin';
import { sweepJobs } from '@/functions/src/jobs/sweepJobs';

import { handlerBackend } from '../support/backends';
import {
    buildImageRequest,
    createJobOwner,
    getJob,
    getLedgerDeltas,
    queueImageJob,
    updateJob,
} from '../support/fixtures/jobs';
import { runOperationAs } from '../support/runOperationAs';

// A sweep sees every job of its project, so these tests have a project of their own.
const backend = { ...handlerBackend, ...connectAdmin('demo-lintel-sweep') };

/** Resolves to the ids that the sweep enqueued. */
const sweepAfterMinutes = async (minuteCount, dependencies = {}) => {
    const enqueue = jest.fn(async () => {});
    await sweepJobs({ ...backend, ...dependencies, jobQueue: { enqueue } }, Date.now() + minuteCount * 60_000);
    return enqueue.mock.calls.flat();
};

test('enqueues a job whose first enqueue was lost', async () => {
    const { owner, photo } = await createJobOwner(backend);
    const jobQueue = { enqueue: () => Promise.reject(new Error('queue unavailable')) };
    const { jobIds } = await runOperationAs(owner, 'createImageJobs', buildImageRequest(photo), { jobQueue });

    expect(await sweepAfterMinutes(3)).toContain(jobIds[0]);
});

test.each([
    ['running', 10],
    ['queued', 61],
])('fails and refunds once a job that has been %s for %i minutes', async (status, minuteCount) => {
    const { owner, photo } = await createJobOwner(backend, { creditBalance: 3 });
    const jobId = await queueImageJob(owner, photo);
    await updateJob(owner, jobId, { status });

    await sweepAfterMinutes(minuteCount);
    await sweepAfterMinutes(minuteCount);

    expect(await getJob(owner, jobId)).toMatchObject({ status: 'failed', errorCode: 'job_interrupted' });
    expect(await getLedgerDeltas(owner)).toEqual([3, -1, 1]);
});

test('leaves a running job alone before its deadline', async () => {
    const { owner, photo } = await createJobOwner(backend);
    const jobId = await queueImageJob(owner, photo);
    await updateJob(owner, jobId, { status: 'running' });

    expect(await sweepAfterMinutes(5)).not.toContain(jobId);
    expect((await getJob(owner, jobId)).status).toBe('running');
});

test('refunds an overdue job although another job document is invalid', async () => {
    const { owner, photo } = await createJobOwner(backend, { creditBalance: 3 });
    await queueImageJob(owner, photo);
    await backend.firestore.collection('generationJobs').add({ status: 'queued' });

    await sweepAfterMinutes(61);

    expect(await getLedgerDeltas(owner)).toEqual([3, -1, 1]);
});

test('refunds every overdue job although the object store is down', async () => {
    const { owner, photo } = await createJobOwner(backend, { creditBalance: 3 });
    await queueImageJob(owner, photo, { variantCount: 2 });
    const objectStore = { list: () => Promise.reject(new Error('store is down')) };

    await sweepAfterMinutes(61, { objectStore });

    expect(await getLedgerDeltas(owner)).toEqual([3, -1, -1, 1, 1]);
});
