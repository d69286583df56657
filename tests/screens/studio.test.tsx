import { screen, waitFor } from '@testing-library/react-native';

import { readDraft, writeDraft } from '@/api/drafts/draftFiles';
import { EMPTY_DRAFT } from '@/domain/studio/draft';

import { createTeammate } from '../support/fixtures/accounts';
import { failRequest, getJob, listJobs, runJob } from '../support/fixtures/jobs';
import { createFilledMoodboard } from '../support/fixtures/moodboards';
import { createVersion } from '../support/fixtures/projects';
import { createStudioUser, getSentRequest, queueVariants } from '../support/fixtures/studio';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';

const PROMPT_LABEL = 'What should change?';
const MARKS = [{ kind: 'brush', width: 40, coordinates: [600, 500, 800, 600] }];

const createTablet = async (user) => {
    const tablet = await createTestDevice({ deviceClass: 'tablet', user });
    return { tablet, draftScope: { ...user, deviceStorage: tablet.deviceStorage } };
};

const createFinishedJob = async (user, fields = {}) => {
    const [jobId] = await queueVariants(user, fields);
    await runJob(user, jobId);
    return jobId;
};

describe('the Studio', () => {
    test('saves the draft while the screen is still open, so that a killed app keeps it', async () => {
        const user = await createStudioUser();
        const { tablet, draftScope } = await createTablet(user);
        renderApp(tablet, `/studio/${user.photo.id}`);

        await typeInto(PROMPT_LABEL, 'A linen sofa');
        await press('16:9', 'radio');

        await waitFor(async () =>
            expect(await readDraft(draftScope, user.photo.id)).toMatchObject({
                prompt: 'A linen sofa',
                aspect: '16:9',
            }),
        );
    });

    test('opens a draft from the Studio tab after a restart and sends it unchanged', async () => {
        const user = await createStudioUser();
        const { tablet, draftScope } = await createTablet(user);
        const fields = { prompt: 'A linen sofa', aspect: '1:1', variantCount: 2 };
        await writeDraft(draftScope, user.photo.id, { ...EMPTY_DRAFT, ...fields, marks: MARKS });
        renderApp(tablet, '/studio');

        await press('Draft: Loft');
        await press('Generate · 2 credits');

        await screen.findByRole('button', { name: /^Variant 2/ });
        expect(await getSentRequest(user)).toMatchObject({ marks: MARKS, isRestUnchanged: true, job: fields });
    });

    test("keeps each image's draft when the filmstrip switches between them", async () => {
        const user = await createStudioUser();
        await createVersion(user, user.photo);
        renderApp((await createTablet(user)).tablet, `/studio/${user.photo.id}`);
        await typeInto(PROMPT_LABEL, 'For the photo');

        await press('Version 1');
        await screen.findByText('Loft · from version 1');
        expect(await screen.findByLabelText(PROMPT_LABEL)).toHaveDisplayValue('');
        await press('Photo');

        expect(await screen.findByDisplayValue('For the photo')).toBeOnTheScreen();
    });

    test('sends a moodboard material as a reference', async () => {
        const user = await createStudioUser();
        await createFilledMoodboard(user);
        renderApp((await createTablet(user)).tablet, `/studio/${user.photo.id}`);
        await typeInto(PROMPT_LABEL, 'A new floor');

        await press('Add reference');
        await press('Moodboard material');
        await press('Oak');
        await screen.findByRole('button', { name: 'Remove reference Oak' });
        await press('Generate · 1 credit');

        await screen.findByRole('heading', { name: 'Result' });
        expect(await getSentRequest(user)).toMatchObject({ references: [{ name: 'Oak' }] });
    });

    test('asks for a prompt instead of sending an empty one', async () => {
        const user = await createStudioUser();
        renderApp((await createTablet(user)).tablet, `/studio/${user.photo.id}`);

        await press('Generate · 1 credit');

        expect(await screen.findByText('Describe what should change.')).toBeOnTheScreen();
        expect(await listJobs(user)).toEqual([]);
    });
});

describe('the result screen', () => {
    test.each([
        ['its owner on a phone', 'phone', (owner) => owner],
        ['a teammate on a tablet', 'tablet', (owner) => createTeammate(owner)],
    ])('is read-only for %s', async (_description, deviceClass, getViewer) => {
        const owner = await createStudioUser();
        const jobId = await createFinishedJob(owner);

        renderApp(await createTestDevice({ deviceClass, user: await getViewer(owner) }), `/results/${jobId}`);

        expect(await screen.findByLabelText('Compare Before and After')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Save as render|Refine/ })).toBeNull();
    });

    test('reports a result as offensive', async () => {
        const user = await createStudioUser();
        const jobId = await createFinishedJob(user);
        renderApp(await createTestDevice({ deviceClass: 'phone', user }), `/results/${jobId}`);

        await press('Report as offensive');
        await press('Report');

        await screen.findByRole('button', { name: 'Reported' });
        expect(await getJob(user, jobId)).toMatchObject({ isReported: true });
    });

    test("asks before Refine replaces another draft with the job's request", async () => {
        const user = await createStudioUser();
        const jobId = await createFinishedJob(user, { prompt: 'A linen sofa', marks: MARKS });
        const { tablet, draftScope } = await createTablet(user);
        await writeDraft(draftScope, user.photo.id, { ...EMPTY_DRAFT, prompt: 'Another idea' });
        renderApp(tablet, `/results/${jobId}`);

        await press('Refine');
        await press('Adjust the request');
        await press('Replace');

        expect(await screen.findByDisplayValue('A linen sofa')).toBeOnTheScreen();
        expect(await readDraft(draftScope, user.photo.id)).toMatchObject({ marks: MARKS });
    });

    test('saves the result and opens it in the Studio when Refine continues from it', async () => {
        const user = await createStudioUser();
        renderApp((await createTablet(user)).tablet, `/results/${await createFinishedJob(user)}`);

        await press('Refine');
        await press('Save and continue from this result');
        await press('Save');

        expect(await screen.findByText('Loft · from version 1')).toBeOnTheScreen();
    });

    test('follows the new attempt after Retry', async () => {
        const user = await createStudioUser();
        const [jobId] = await queueVariants(user);
        await runJob(user, jobId, { editImage: failRequest });
        renderApp((await createTablet(user)).tablet, `/results/${jobId}`);
        expect(await screen.findByText(/isn't available right now.*1 credit refunded/)).toBeOnTheScreen();

        await press('Retry');

        expect(await screen.findByLabelText('Compare Before and After')).toBeOnTheScreen();
    });
});
