import { screen } from '@testing-library/react-native';
import { FieldValue } from 'firebase-admin/firestore';

import { ERROR_MESSAGES } from '@/domain/errors/errorMessages';

import { appBackend } from '../support/backends';
import { createTeammate } from '../support/fixtures/accounts';
import {
    createJobOwner,
    failRequest,
    getBalance,
    getJob,
    grantConsent,
    listJobs,
    queueImageJob,
    queueVideoJob,
    runJob,
    withdrawConsent,
} from '../support/fixtures/jobs';
import { createVideoOwner } from '../support/fixtures/videos';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp } from '../support/native/renderApp';

const openQueue = async (user, deviceClass = 'tablet') =>
    renderApp(await createTestDevice({ deviceClass, user }), '/queue');

/** An owner of 3 credits with one failed job and one queued job. */
const createOwnerWithJobs = async () => {
    const { owner, photo } = await createJobOwner(appBackend, { creditBalance: 3 });
    await runJob(owner, await queueImageJob(owner, photo), { editImage: failRequest });
    await queueImageJob(owner, photo);
    return owner;
};

const createOwnerWithVideo = async () => {
    const owner = await createVideoOwner(appBackend);
    await grantConsent(owner, 'video_generation');
    const jobId = await queueVideoJob(owner, owner.versions);
    await runJob(owner, jobId);
    return { owner, jobId };
};

test('Cancel ends a queued job and returns its credit', async () => {
    const owner = await createOwnerWithJobs();
    await openQueue(owner);

    await press('Cancel');

    expect(await screen.findByText('Canceled')).toBeOnTheScreen();
    expect(await getBalance(owner)).toBe(3);
});

test('a finished video opens from the queue and can be reported', async () => {
    const { owner, jobId } = await createOwnerWithVideo();
    await openQueue(owner, 'phone');

    await press(/^Open result/);
    await press('Report as offensive');
    await press('Report');

    await screen.findByRole('button', { name: 'Reported' });
    expect(await getJob(owner, jobId)).toMatchObject({ isReported: true });
});

test("a deleted video's job says so, and opens nothing", async () => {
    const { owner } = await createOwnerWithVideo();
    await openQueue(owner);

    await press(/^Open result/);
    await press('Delete video');
    await press('Delete');

    expect(await screen.findByText('Deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Open result/ })).toBeNull();
});

test('a job that version 1.0.0 stored is still ready', async () => {
    const { owner, jobId } = await createOwnerWithVideo();
    await appBackend.firestore.doc(`generationJobs/${jobId}`).update({ isResultDeleted: FieldValue.delete() });

    await openQueue(owner);

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('Retry asks for a withdrawn consent again, and the task queue runs the new job', async () => {
    const owner = await createOwnerWithJobs();
    await withdrawConsent(owner);
    await openQueue(owner);

    await press('Retry');
    await screen.findByText(appBackend.aiProcessor.name);
    await press('Accept');

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
    expect(await listJobs(owner)).toHaveLength(3);
});

test.each([
    ['the owner on a phone', 'phone', (owner) => owner],
    ['a teammate on a tablet', 'tablet', createTeammate],
])('%s sees the reason for a failure, without Cancel or Retry', async (_description, deviceClass, getUser) => {
    await openQueue(await getUser(await createOwnerWithJobs()), deviceClass);

    expect(await screen.findByText(ERROR_MESSAGES.processor_unavailable)).toBeOnTheScreen();
    expect(screen.getByText('Queued')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Cancel|Retry/ })).toBeNull();
});
