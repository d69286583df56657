import { appBackend } from '../../support/backends';
import { clickButton } from '../../support/browser/devices';
import { grantConsent, queueVideoJob, runJob } from '../../support/fixtures/jobs';
import { createVideoOwner } from '../../support/fixtures/videos';
import { PHONES, TABLETS } from '../scene';

const GENERATION_TIMEOUT_MS = 240_000;

export const scenes = [
    {
        name: 'videos',
        sizes: TABLETS,
        createUser: () => createVideoOwner(appBackend),
        run: async ({ page, user, goTo, capture }) => {
            await goTo(`/projects/${user.project.id}?tab=videos`);
            await page.getByText('No videos yet').waitFor();
            await capture('empty');
            await clickButton(page, 'Make a video');
            await page.getByRole('checkbox', { name: 'Version 1' }).click();
            await page.getByRole('checkbox', { name: 'Version 2' }).click();
            await capture('maker');
            await page.context().setOffline(true);
            await capture('maker-offline');
            await page.context().setOffline(false);
            await clickButton(page, 'Generate · 5 credits');
            await page.getByRole('button', { name: 'Accept' }).waitFor();
            await capture('consent');
            await clickButton(page, 'Accept');
            await page.getByRole('progressbar', { name: 'Progress' }).waitFor({ timeout: GENERATION_TIMEOUT_MS });
            await capture('generating');
            await page.getByRole('button', { name: 'Video 1' }).waitFor({ timeout: GENERATION_TIMEOUT_MS });
            await capture('list');
            await clickButton(page, 'Video 1');
            await page.locator('video').waitFor();
            await capture('player');
            await clickButton(page, 'Report as offensive');
            await capture('report');
            await clickButton(page, 'Cancel');
            await clickButton(page, 'Delete video');
            await capture('delete');
            await clickButton(page, 'Delete');
            await page.getByText('No videos yet').waitFor();
            await capture('deleted');
            await goTo('/queue');
            await page.getByText('Deleted', { exact: true }).waitFor();
            await capture('deleted-job');
        },
    },
    {
        name: 'videos-on-site',
        sizes: PHONES,
        createUser: async () => {
            const owner = await createVideoOwner(appBackend);
            await grantConsent(owner, 'video_generation');
            await runJob(owner, await queueVideoJob(owner, owner.versions));
            return owner;
        },
        run: async ({ page, user, goTo, capture }) => {
            await goTo(`/projects/${user.project.id}?tab=videos`);
            await clickButton(page, 'Video 1');
            await page.locator('video').waitFor();
            await capture('player');
        },
    },
];
