import { appBackend } from '../../support/backends';
import { clickButton } from '../../support/browser/devices';
import {
    createJobOwner,
    failRequest,
    queueImageJob,
    queueVideoJob,
    runJob,
    updateJob,
    withdrawConsent,
} from '../../support/fixtures/jobs';
import { createPhoto, createProject, createVersion } from '../../support/fixtures/projects';
import { runOperationAs } from '../../support/runOperationAs';
import { DEVICES, TABLETS } from '../scene';

const LONG_NAME = '🏠 <b>Loft</b> شقة على القناة — '.repeat(4).slice(0, 120);

/** A user with a job in every state, and no credit left. */
const createOwnerWithJobs = async () => {
    const useTypes = ['image_generation', 'video_generation'];
    const { owner, photo } = await createJobOwner(appBackend, { creditBalance: 8, useTypes });
    const cafe = await createPhoto(owner, await createProject(owner, { name: LONG_NAME }), {
        fileName: 'rooms/cafe-site.jpg',
    });
    await runOperationAs(owner, 'cancelJob', { jobId: await queueImageJob(owner, cafe, { prompt: LONG_NAME }) });
    await runJob(owner, await queueImageJob(owner, cafe, { prompt: 'Terracotta tiles' }), { editImage: failRequest });
    await queueVideoJob(owner, [await createVersion(owner, photo), await createVersion(owner, photo)]);

    const firstJobId = await queueImageJob(owner, photo, { variantCount: 3 });
    await runJob(owner, firstJobId);
    await updateJob(owner, firstJobId.replace(/1$/, '2'), { status: 'running', progress: 0.6 });
    return owner;
};

export const scenes = [
    {
        name: 'queue',
        sizes: DEVICES,
        run: async ({ page, goTo, capture }) => {
            await goTo('/queue');
            await page.getByText('Failed').waitFor();
            await capture('full');
            await page.context().setOffline(true);
            await capture('offline');
        },
    },
    {
        name: 'queue-active',
        sizes: DEVICES,
        createUser: createOwnerWithJobs,
        run: async ({ page, deviceClass, goTo, capture }) => {
            await goTo('/queue');
            await page.getByRole('progressbar', { name: 'Progress' }).waitFor();
            await capture('top');
            await page.getByText('Canceled').scrollIntoViewIfNeeded();
            await capture('bottom');
            if (deviceClass === 'phone') return;
            await clickButton(page, 'Retry');
            await capture('not-enough-credits');
        },
    },
    {
        name: 'queue-retry',
        sizes: TABLETS,
        run: async ({ page, goTo, capture }) => {
            await goTo('/queue');
            await clickButton(page, 'Retry');
            await page.getByRole('button', { name: 'Accept', disabled: false }).waitFor();
            await capture('consent');
        },
    },
    {
        name: 'privacy',
        sizes: DEVICES,
        createUser: async () => {
            const { owner } = await createJobOwner(appBackend);
            await withdrawConsent(owner, 'scan_processing');
            return owner;
        },
        run: async ({ page, goTo, capture }) => {
            await goTo('/account/privacy');
            await page.getByText(appBackend.aiProcessor.name).last().waitFor();
            await capture('full');
            await page.getByRole('switch', { name: 'Image generation' }).click();
            await capture('withdraw');
            await clickButton(page, 'Cancel');
            await page.getByRole('switch', { name: 'Video generation' }).click();
            await capture('consent');
            await clickButton(page, 'Decline');
            await page.context().setOffline(true);
            await capture('offline');
        },
    },
];
