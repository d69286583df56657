import { readFile } from 'node:fs/promises';

import { MAX_MARK_COUNT } from '@/domain/marks/limits';
import { EMPTY_DRAFT } from '@/domain/studio/draft';

import { circleOnPhoto, dragPointer, locateOnPhoto } from '../../support/browser/canvas';
import { clickButton } from '../../support/browser/devices';
import { runJob, updateJob } from '../../support/fixtures/jobs';
import { buildEllipsePoints, buildMark } from '../../support/fixtures/marks';
import { createStudioUser, queueVariants } from '../../support/fixtures/studio';
import { runOperationAs } from '../../support/runOperationAs';
import { DEVICES, PHONES, TABLETS } from '../scene';

const EDITING_SIZES = [...TABLETS, 'web'];
const SOFA = { x: 0.65, y: 0.66, radiusX: 0.24, radiusY: 0.11 };
const LONG_NAME =
    '🏛️ <b>Penthouse</b> & شقة على السطح مع إطلالة على البحر, with a winter garden, library and guest wing on two floors!!';

const typePrompt = (page, text) => page.getByRole('textbox', { name: 'What should change?' }).fill(text);

const writeDraftFile = (page, { userId, workspaceId, photo }, text) =>
    page.evaluate(
        ([path, content]) =>
            new Promise((resolve) => {
                indexedDB.open('lintel-files').addEventListener('success', ({ target: { result: database } }) => {
                    const transaction = database.transaction('files', 'readwrite');
                    transaction.objectStore('files').put(content, path);
                    transaction.addEventListener('complete', () => resolve(null));
                });
            }),
        [`users/${userId}/drafts/${workspaceId}/${photo.id}.json`, text],
    );

const finishJob = (user, jobId) =>
    runJob(user, jobId, { editImage: () => readFile('dev/seed/media/rooms/loft-proposal-1.jpg') });

const markJobRunning = (user, jobId) => updateJob(user, jobId, { status: 'running', progress: 0.6 });

export const scenes = [
    {
        name: 'studio-editor',
        sizes: EDITING_SIZES,
        run: async ({ page, capture, goTo }) => {
            await goTo('/studio/canal-street-loft-v2');
            await page.getByRole('button', { name: 'Version 1' }).waitFor();
            await capture('blank');
            await circleOnPhoto(page, SOFA);
            await typePrompt(page, 'Replace the sofa with the curved one in moss velvet.');
            await clickButton(page, 'Add reference');
            await capture('reference-menu');
            await clickButton(page, 'Catalog item');
            await page.getByRole('searchbox').fill('sofa');
            await capture('reference-catalog');
            await page.getByRole('dialog').getByRole('button', { name: /sofa/i }).first().click();
            await clickButton(page, 'Add reference');
            await clickButton(page, 'Moodboard material');
            await capture('reference-materials');
            await clickButton(page, 'Linen');
            await page.getByRole('radio', { name: '2', exact: true }).click();
            await capture('marked');

            await clickButton(page, 'Eraser');
            await dragPointer(
                page,
                await locateOnPhoto(
                    page,
                    [0.5, 0.65, 0.8].map((y) => ({ x: 0.62, y })),
                ),
            );
            await clickButton(page, 'Arrow');
            await dragPointer(
                page,
                await locateOnPhoto(page, [
                    { x: 0.7, y: 0.15 },
                    { x: 0.53, y: 0.17 },
                ]),
            );
            await clickButton(page, 'Japandi');
            await page.getByRole('radio', { name: '1:1' }).click();
            await capture('cropped');
            await clickButton(page, 'Zoom in');
            await capture('zoomed');
            await page.context().setOffline(true);
            await capture('offline');
            await page.context().setOffline(false);
            await goTo('/studio');
            await page.getByText('Continue a draft').waitFor();
            await capture('tab');
            await clickButton(page, 'Discard draft');
            await capture('discard-draft');
        },
    },
    {
        name: 'studio-refusals',
        sizes: TABLETS,
        createUser: () => createStudioUser({ creditBalance: 5, projectName: LONG_NAME }),
        run: async ({ page, user, capture, goTo }) => {
            const [readyId, runningId, failedId] = await queueVariants(user, {
                variantCount: 4,
                prompt: 'Please fail',
            });
            await Promise.all([finishJob(user, readyId), markJobRunning(user, runningId), runJob(user, failedId)]);
            await goTo(`/studio/${user.photo.id}`);
            await clickButton(page, 'Generate · 1 credit');
            await capture('jobs-and-no-prompt');
            await typePrompt(page, `${LONG_NAME} `.repeat(10));
            await capture('long-prompt');
            await typePrompt(page, 'A linen sofa');
            await page.getByRole('radio', { name: '4', exact: true }).click();
            await clickButton(page, 'Generate · 4 credits');
            await page.getByRole('heading', { name: 'Not enough credits' }).waitFor();
            await capture('credits');
        },
    },
    {
        name: 'studio-drafts',
        sizes: TABLETS,
        createUser: () => createStudioUser(),
        run: async ({ page, user, capture, goTo }) => {
            const marks = Array.from({ length: MAX_MARK_COUNT }, (_, index) =>
                buildMark('brush', [{ x: 700 + (index % 30) * 25, y: 700 + Math.floor(index / 30) * 25 }], 20),
            );
            const content = { assetId: user.photo.id, updatedAt: Date.now(), draft: { ...EMPTY_DRAFT, marks } };
            await writeDraftFile(page, user, JSON.stringify({ formatVersion: 1, content }));
            await goTo(`/studio/${user.photo.id}`);
            await circleOnPhoto(page, SOFA);
            await capture('mark-limit');

            await writeDraftFile(page, user, 'damaged');
            await page.reload();
            await page.getByText("Draft didn't open").waitFor();
            await capture('unreadable');
            await clickButton(page, 'Start a new draft');
            await page.getByRole('slider', { name: 'Brush size' }).hover();
            await page.mouse.down();
            await capture('brush-size');
            await page.mouse.up();
        },
    },
    {
        name: 'studio-first-use',
        sizes: TABLETS,
        createUser: () => createStudioUser({ useTypes: [] }),
        run: async ({ page, capture }) => {
            await page.getByRole('tab', { name: 'Studio' }).click();
            await clickButton(page, 'Photo: Loft');
            await circleOnPhoto(page, SOFA);
            await typePrompt(page, 'A curved sofa in moss velvet');
            await clickButton(page, 'Generate · 1 credit');
            await page.getByRole('button', { name: 'Accept', disabled: false }).waitFor();
            await capture('consent');
        },
    },
    {
        name: 'studio-link',
        sizes: PHONES,
        run: async ({ page, capture, goTo }) => {
            await goTo('/studio/canal-street-loft-photo');
            await page.getByText('Not available here').waitFor();
            await capture('unavailable');
        },
    },
    {
        name: 'studio-result',
        sizes: [...DEVICES, 'web'],
        createUser: () => createStudioUser({ creditBalance: 8, projectName: 'Canal Street Loft' }),
        run: async ({ page, user, deviceClass, capture, goTo }) => {
            const [firstId, secondId, canceledId] = await queueVariants(user, {
                variantCount: 3,
                prompt: 'Linen sofa, two leather chairs, oak floor, limewash walls. Keep the windows.',
                marks: [buildMark('brush', buildEllipsePoints({ x: 1050, y: 820, radiusX: 380, radiusY: 160 }), 50)],
                references: [{ type: 'catalogItem', catalogItemId: 'sofa-linen' }],
            });
            await goTo(`/results/${firstId}`);
            await page.getByText('In the queue', { exact: true }).waitFor();
            await capture('queued');
            await Promise.all([finishJob(user, secondId), markJobRunning(user, firstId)]);
            await capture('running');
            await runOperationAs(user, 'cancelJob', { jobId: canceledId });
            await clickButton(page, 'Variant 3, canceled');
            await capture('canceled');
            await clickButton(page, 'Variant 2, ready');
            await capture('ready');
            await clickButton(page, 'Report as offensive');
            await capture('report');
            await clickButton(page, 'Cancel');

            if (deviceClass === 'phone') {
                await runOperationAs(user, 'saveRender', { jobId: secondId, note: 'Warm minimal' });
            } else {
                await clickButton(page, 'Refine');
                await capture('refine');
                await clickButton(page, 'Close');
                await clickButton(page, 'Save as render');
                await page.getByRole('textbox', { name: 'Note' }).fill('Warm minimal');
                await capture('save');
                await clickButton(page, 'Save');
            }
            await page.getByRole('button', { name: 'Open version 1' }).waitFor();
            await capture('saved');
            await clickButton(page, 'Open version 1');
            await capture('version');

            const [failedId] = await queueVariants(user, { prompt: `Please fail. ${LONG_NAME}`, aspect: '16:9' });
            await runJob(user, failedId);
            await goTo(`/results/${failedId}`);
            await page.getByText("This didn't work").waitFor();
            await capture('failed');
        },
    },
];
