import { appBackend } from '../../support/backends';
import { clickButton } from '../../support/browser/devices';
import { createAdmin } from '../../support/fixtures/accounts';
import { createFilledMoodboard } from '../../support/fixtures/moodboards';
import { createProject } from '../../support/fixtures/projects';
import { DEVICES, TABLETS } from '../scene';

const LONG_NAME = `🏛️ <b>Casa</b> بيت الحديقة ${'and a very long name '.repeat(4)}`.trim();

const createLongNameOwner = async () => {
    const user = await createAdmin(appBackend);
    return { ...user, moodboard: await createFilledMoodboard(user, { title: LONG_NAME }) };
};

/** A screen underneath, and a sheet's measuring copy, hold hidden text. */
const waitForText = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

const startDownload = async (page) => {
    await clickButton(page, 'Keep on this device');
    await clickButton(page, 'Download');
};

const waitUntilKept = (page) => waitForText(page, /^Ready offline/);

export const scenes = [
    {
        name: 'keep',
        sizes: DEVICES,
        run: async ({ page, capture, goTo }) => {
            await goTo('/on-this-device');
            await waitForText(page, 'Nothing kept yet');
            await capture('empty');
            await goTo('/moodboards/warm-minimal');
            await startDownload(page);
            await waitUntilKept(page);
            await goTo('/');
            await clickButton(page, 'Canal Street Loft');
            await clickButton(page, 'Keep on this device');
            await capture('sheet');
            await clickButton(page, 'Download');
            await waitUntilKept(page);
            await capture('ready');
            await clickButton(page, 'Done');
            await capture('project');
            await clickButton(page, 'Back');
            await page.context().setOffline(true);
            await capture('projects');
            await page.getByRole('tab', { name: 'More' }).click();
            await capture('more');
            await clickButton(page, 'On this device');
            await capture('list');
        },
    },
    {
        name: 'keep-interrupted',
        sizes: DEVICES,
        createUser: createLongNameOwner,
        run: async ({ page, user, capture, goTo }) => {
            await goTo(`/moodboards/${user.moodboard.id}`);
            await waitForText(page, 'Travertine');
            await capture('board');
            const isPreview = ({ pathname }) => pathname.endsWith('preview.jpg');
            await page.route(isPreview, (route) => route.abort());
            await clickButton(page, 'Keep on this device');
            await capture('sheet');
            await clickButton(page, 'Download');
            await waitForText(page, 'Download unfinished');
            await capture('failed');

            await page.route(isPreview, () => {});
            await clickButton(page, 'Retry');
            await waitForText(page, /^Downloading · [1-9]/);
            await capture('progress');
            await clickButton(page, 'Done');
            await capture('progress-ring');
            await page.context().setOffline(true);
            await clickButton(page, "Paused until you're online");
            await capture('paused');
        },
    },
    {
        name: 'earlier-edit',
        sizes: TABLETS,
        createUser: () => createAdmin(appBackend),
        run: async ({ page, user, capture, goTo }) => {
            const { id } = await createProject(user, { name: 'Harbor House' });
            await clickButton(page, 'Harbor House');
            await page.route('**/Write/channel*', () => {});
            await clickButton(page, 'Project options');
            await Promise.all([page.waitForRequest('**/Write/channel*'), clickButton(page, 'Archive')]);
            await page.goto('about:blank');
            await page.unrouteAll({ behavior: 'ignoreErrors' });
            await appBackend.firestore.doc(`projects/${id}`).update({ name: 'Harbor Loft', updatedAt: new Date() });
            await goTo('/');
            await waitForText(page, 'Save your earlier edit?');
            await capture('question');
            await clickButton(page, 'Save edit');
            await waitForText(page, 'Your changes from last time are saved');
            await capture('saved');
        },
    },
];
