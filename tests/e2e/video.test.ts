import { appBackend } from '../support/backends';
import { clickButton, getAppUrl, openDevice } from '../support/browser/devices';
import { listJobs } from '../support/fixtures/jobs';
import { createVideoOwner } from '../support/fixtures/videos';

const TEST_TIMEOUT_MS = 240_000;

test(
    'renders in the chosen order become a video that plays on a phone',
    async () => {
        const user = await createVideoOwner(appBackend);
        const [tablet, phone] = await Promise.all(
            ['tablet', 'phone'].map((deviceClass) => openDevice({ deviceClass, user })),
        );
        await Promise.all(
            [tablet, phone].map((page) => page.goto(getAppUrl(`/projects/${user.project.id}?tab=videos`))),
        );

        await clickButton(tablet, 'Make a video');
        await tablet.getByRole('checkbox', { name: 'Version 1' }).click();
        await tablet.getByRole('checkbox', { name: 'Version 2' }).click();
        await clickButton(tablet, 'Move version 2 earlier');
        await clickButton(tablet, 'Generate · 5 credits');
        await clickButton(tablet, 'Accept');
        await phone.getByRole('button', { name: 'Video 1' }).click({ timeout: TEST_TIMEOUT_MS });
        await phone.waitForFunction(() => document.querySelector('video')?.currentTime > 0);

        expect(await phone.locator('video').evaluate((video) => video.duration)).toBeCloseTo(10, 0);
        expect(await listJobs(user)).toMatchObject([{ inputAssetIds: user.versions.map(({ id }) => id).reverse() }]);
    },
    TEST_TIMEOUT_MS,
);
