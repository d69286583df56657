import { AccessibilityInfo, Platform } from 'react-native';

import { screen, waitFor } from '@testing-library/react-native';

import { appBackend } from '../../support/backends';
import { createJobOwner, echoImage, failRequest, queueImageJob, runJob } from '../../support/fixtures/jobs';
import { createFilledMoodboard } from '../../support/fixtures/moodboards';
import { createTestDevice } from '../../support/native/createTestDevice';
import { press, renderApp } from '../../support/native/renderApp';

const announceMock =
    Platform.OS === 'ios'
        ? AccessibilityInfo.announceForAccessibilityWithOptions
        : AccessibilityInfo.announceForAccessibility;

const listAnnouncements = () => announceMock.mock.calls.map(([text]) => text);

const waitForAnnouncement = (pattern) =>
    waitFor(() => expect(listAnnouncements()).toContainEqual(expect.stringMatching(pattern)));

const openWithQueuedJob = async (getLocation) => {
    const { owner, photo } = await createJobOwner(appBackend);
    const jobId = await queueImageJob(owner, photo);
    renderApp(await createTestDevice({ deviceClass: 'tablet', user: owner }), getLocation(jobId));
    await screen.findByRole('button', { name: 'Cancel' });
    return { owner, jobId };
};

beforeEach(() => announceMock.mockClear());

test('the result screen announces that its job has finished', async () => {
    const { owner, jobId } = await openWithQueuedJob((id) => `/results/${id}`);

    await runJob(owner, jobId, { editImage: echoImage });

    await waitForAnnouncement(/^The result is ready/);
});

test('the result screen announces a failure with its refund', async () => {
    const { owner, jobId } = await openWithQueuedJob((id) => `/results/${id}`);

    await runJob(owner, jobId, { editImage: failRequest });

    await waitForAnnouncement(/^This didn't work.*1 credit refunded/);
});

test('the queue announces that a job has finished', async () => {
    const { owner, jobId } = await openWithQueuedJob(() => '/queue');

    await runJob(owner, jobId, { editImage: echoImage });

    await waitForAnnouncement(/: Ready$/);
});

test('opening the queue announces none of its jobs', async () => {
    await openWithQueuedJob(() => '/queue');

    expect(listAnnouncements()).toEqual([]);
});

test('a toast is announced', async () => {
    await openWithQueuedJob(() => '/queue');

    await press('Cancel');

    await waitForAnnouncement(/^Canceled. 1 credit refunded/);
});

test('a presentation announces each slide once', async () => {
    const { owner } = await createJobOwner(appBackend);
    const { id } = await createFilledMoodboard(owner);
    renderApp(await createTestDevice({ deviceClass: 'phone', user: owner }), `/moodboards/${id}/present`);

    await press('Next slide');
    await screen.findByText('2 / 6');

    await waitFor(() => expect(listAnnouncements()).toEqual(['Slide 1 of 6', 'Slide 2 of 6']));
});

test('a form announces the error of a field with its label', async () => {
    renderApp(await createTestDevice({ deviceClass: 'phone' }), '/sign-in');

    await press('Sign in');

    await waitForAnnouncement(/^Email: /);
});
