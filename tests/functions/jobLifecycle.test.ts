import { range } from 'es-toolkit';

import { getRecord, listRecords } from '@/functions/src/database/readRecords';
import { cancelQueuedJobs } from '@/functions/src/jobs/cancelQueuedJobs';
import { createProgressWriter } from '@/functions/src/jobs/createProgressWriter';
import { endJobWithRefund } from '@/functions/src/jobs/endJobWithRefund';
import { getResultPrefix } from '@/functions/src/jobs/jobMedia';

import { handlerBackend } from '../support/backends';
import { createTeammate } from '../support/fixtures/accounts';
import {
    createJobOwner,
    echoImage,
    failRequest,
    getJob,
    getLedgerDeltas,
    queueImageJob,
    runJob,
    updateJob,
} from '../support/fixtures/jobs';
import { createPhoto, createProject, createVersion } from '../support/fixtures/projects';
import { runOperationAs } from '../support/runOperationAs';

const createQueuedJob = async (fields = {}) => {
    const setup = await createJobOwner(handlerBackend, { creditBalance: 3 });
    return { ...setup, jobId: await queueImageJob(setup.owner, setup.photo, fields) };
};

describe('running', () => {
    test('a succeeded job keeps its charge and holds a stored result', async () => {
        const { owner, jobId } = await createQueuedJob();

        const { status, resultImage } = await runJob(owner, jobId);

        expect(status).toBe('succeeded');
        expect(await handlerBackend.objectStore.getByteSize(resultImage.storageKey)).toBe(resultImage.byteSize);
        expect(await getLedgerDeltas(owner)).toEqual([3, -1]);
    });

    test('a task delivered twice charges, runs and refunds once', async () => {
        const { owner, jobId } = await createQueuedJob();
        const editImage = jest.fn(failRequest);

        await Promise.all([runJob(owner, jobId, { editImage }), runJob(owner, jobId, { editImage })]);
        await runJob(owner, jobId, { editImage });

        expect(editImage).toHaveBeenCalledTimes(1);
        expect(await getLedgerDeltas(owner)).toEqual([3, -1, 1]);
    });

    test.each([
        ['processor_unavailable', failRequest],
        ['processor_bad_result', async () => Buffer.from('<html>Bad gateway</html>')],
        ['job_interrupted', () => Promise.reject(new TypeError('unexpected'))],
    ])('a failure is recorded as %s and refunded', async (errorCode, editImage) => {
        const { owner, jobId } = await createQueuedJob();

        expect(await runJob(owner, jobId, { editImage })).toMatchObject({ status: 'failed', errorCode });
        expect(await getLedgerDeltas(owner)).toEqual([3, -1, 1]);
    });

    test('a job whose source was deleted fails with that reason', async () => {
        const { owner, photo, jobId } = await createQueuedJob();
        await handlerBackend.objectStore.delete(photo.storageKey);

        expect((await runJob(owner, jobId)).errorCode).toBe('job_input_missing');
    });

    test('a result that arrives after the job was failed is discarded', async () => {
        const { owner, jobId } = await createQueuedJob();
        const editImage = async ({ image }) => {
            const ending = { jobId, expectedStatus: 'running', status: 'failed', errorCode: 'job_interrupted' };
            await endJobWithRefund(handlerBackend.firestore, ending);
            return image;
        };

        const job = await runJob(owner, jobId, { editImage });

        expect(await handlerBackend.objectStore.list(getResultPrefix(job))).toEqual([]);
        expect(await getLedgerDeltas(owner)).toEqual([3, -1, 1]);
    });

    test('progress is written at most once a second', async () => {
        const { owner, jobId } = await createQueuedJob();
        const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
        const writer = createProgressWriter(handlerBackend.firestore, jobId);
        for (const elapsedMs of [500, 1000, 1500]) {
            clock.mockReturnValue(elapsedMs);
            writer.report(elapsedMs / 2000);
        }
        clock.mockRestore();
        await writer.flush();

        expect((await getJob(owner, jobId)).progress).toBe(0.5);
    });
});

describe('canceling', () => {
    test('refunds once when repeated', async () => {
        const { owner, jobId } = await createQueuedJob();

        await runOperationAs(owner, 'cancelJob', { jobId });
        await runOperationAs(owner, 'cancelJob', { jobId });

        expect(await getLedgerDeltas(owner)).toEqual([3, -1, 1]);
    });

    test('a canceled job is never sent', async () => {
        const { owner, jobId } = await createQueuedJob();
        const editImage = jest.fn(echoImage);
        await runOperationAs(owner, 'cancelJob', { jobId });

        expect((await runJob(owner, jobId, { editImage })).status).toBe('canceled');
        expect(editImage).not.toHaveBeenCalled();
    });

    test('a running job cannot be canceled', async () => {
        const { owner, jobId } = await createQueuedJob();
        await updateJob(owner, jobId, { status: 'running' });

        await expect(runOperationAs(owner, 'cancelJob', { jobId })).rejects.toMatchObject({
            code: 'job_already_started',
        });
    });

    test("canceling a project's jobs leaves other projects alone", async () => {
        const { owner, project, jobId } = await createQueuedJob();
        const otherJobId = await queueImageJob(owner, await createPhoto(owner, await createProject(owner)));

        await cancelQueuedJobs(handlerBackend.firestore, { projectId: project.id });

        expect((await getJob(owner, jobId)).status).toBe('canceled');
        expect((await getJob(owner, otherJobId)).status).toBe('queued');
    });
});

describe('retrying', () => {
    test('creates one new charged job, however often it is repeated', async () => {
        const { owner, jobId } = await createQueuedJob();
        await runJob(owner, jobId, { editImage: failRequest });

        const retry = await runOperationAs(owner, 'retryJob', { jobId });

        expect(await runOperationAs(owner, 'retryJob', { jobId })).toEqual(retry);
        expect(await runJob(owner, retry.jobId)).toMatchObject({ status: 'succeeded', errorCode: null });
        expect(await getLedgerDeltas(owner)).toEqual([3, -1, 1, -1]);
    });

    test('refuses a job that has not failed', async () => {
        const { owner, jobId } = await createQueuedJob();

        await expect(runOperationAs(owner, 'retryJob', { jobId })).rejects.toMatchObject({ code: 'job_not_retryable' });
    });
});

describe('saving', () => {
    test('ten simultaneous saves give versions 1 to 10', async () => {
        const { owner, photo } = await createJobOwner(handlerBackend, { creditBalance: 10 });
        const jobIds = [];
        while (jobIds.length < 10) {
            jobIds.push((await runJob(owner, await queueImageJob(owner, photo), { editImage: echoImage })).id);
        }

        const saves = await Promise.all(
            jobIds.map((jobId) => runOperationAs(owner, 'saveRender', { jobId, note: '' })),
        );

        expect(saves.map(({ versionNumber }) => versionNumber).sort((a, b) => a - b)).toEqual(range(1, 11));
    });

    test('a job is saved once', async () => {
        const { owner, project, jobId } = await createQueuedJob();
        await runJob(owner, jobId);

        const saves = await Promise.all([1, 2].map(() => runOperationAs(owner, 'saveRender', { jobId, note: '' })));

        expect(saves[1]).toEqual(saves[0]);
        expect(await listRecords(handlerBackend, 'versions', { projectId: project.id })).toHaveLength(1);
    });

    test('a version made from a version records it as its parent', async () => {
        const { owner, photo } = await createJobOwner(handlerBackend);
        const parent = await createVersion(owner, photo);
        const { id: jobId } = await runJob(owner, await queueImageJob(owner, { id: parent.assetId }));

        const { versionId } = await runOperationAs(owner, 'saveRender', { jobId, note: 'Greener' });

        expect(await getRecord(handlerBackend, 'versions', versionId)).toMatchObject({
            number: 2,
            parentVersionId: parent.id,
            note: 'Greener',
            jobId,
        });
    });

    test('refuses a job without a result', async () => {
        const { owner, jobId } = await createQueuedJob();

        await expect(runOperationAs(owner, 'saveRender', { jobId, note: '' })).rejects.toMatchObject({
            code: 'job_has_no_result',
        });
    });
});

describe('access', () => {
    test.each(['cancelJob', 'retryJob', 'saveRender'])('another designer cannot %s', async (operation) => {
        const { owner, jobId } = await createQueuedJob();

        await expect(runOperationAs(await createTeammate(owner), operation, { jobId, note: '' })).rejects.toMatchObject(
            {
                code: 'not_owner',
            },
        );
    });

    test.each(['cancelJob', 'retryJob', 'saveRender', 'reportResult'])(
        '%s refuses a job from another workspace',
        async (operation) => {
            const [{ jobId }, { owner: outsider }] = await Promise.all([
                createQueuedJob(),
                createJobOwner(handlerBackend),
            ]);

            await expect(runOperationAs(outsider, operation, { jobId, note: '' })).rejects.toMatchObject({
                code: 'not_found',
            });
        },
    );

    test('a viewer on a phone can report a result', async () => {
        const { owner, jobId } = await createQueuedJob();
        await runJob(owner, jobId);
        const viewer = await createTeammate(owner, { role: 'viewer' });

        await runOperationAs(viewer, 'reportResult', { jobId }, { deviceClass: 'phone' });

        expect((await getJob(owner, jobId)).isReported).toBe(true);
    });
});
