import { saveRecords } from '@/dev/seed/seedContext';
import { getStackAddress } from '@/dev/stack/environment';

import { appBackend } from '../../support/backends';
import { clickButton } from '../../support/browser/devices';
import { createAdmin } from '../../support/fixtures/accounts';
import { createFilledMoodboard } from '../../support/fixtures/moodboards';
import { createProject } from '../../support/fixtures/projects';
import { DEVICES } from '../scene';

const MAIN_SCREENS = {
    projects: '/',
    moodboards: '/moodboards',
    catalog: '/catalog',
    clients: '/clients',
    activity: '/activity',
    queue: '/queue',
    project: '/projects/unknown',
    version: '/versions/unknown',
    scan: '/scans/unknown',
};
const LONG_NAME = `🏛️ <b>Casa</b> بيت الحديقة ${'and a very long name '.repeat(4)}`.trim();

const getPortPattern = (serverName) => `**:${getStackAddress().ports[serverName]}/**`;

/** Keeps only what opens the workspace: the profile and the memberships. */
const removeListFiles = (page) =>
    page.evaluate(async () => {
        const opening = indexedDB.open('lintel-files');
        await new Promise((resolve) => opening.addEventListener('success', resolve));
        const files = opening.result.transaction('files', 'readwrite').objectStore('files');
        const listing = files.getAllKeys();
        await new Promise((resolve) => listing.addEventListener('success', resolve));
        for (const path of listing.result) if (/\/workspaces\/|catalog/.test(path)) files.delete(path);
        await new Promise((resolve) => files.transaction.addEventListener('complete', resolve));
    });

/** The rules look a membership up by its id, so this user opens the workspace and may read nothing in it. */
const createRefusedUser = async () => {
    const user = await createAdmin(appBackend);
    await saveRecords(appBackend, 'memberships', [{ ...user.membership, id: user.userId }]);
    await appBackend.firestore.doc(`memberships/${user.membership.id}`).delete();
    return { ...user, project: await createProject(user) };
};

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
        name: 'states-without-cache',
        sizes: ['phone', 'tablet'],
        createUser: () => createAdmin(appBackend),
        run: async ({ page, capture, goTo }) => {
            await page.route(getPortPattern('firestore'), () => {});
            await goTo('/');
            await removeListFiles(page);
            for (const [screenName, path] of Object.entries(MAIN_SCREENS)) {
                await goTo(path);
                await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
                await capture(`${screenName}-loading`);
                await page.context().setOffline(true);
                await waitForText(page, 'Needs internet');
                await capture(`${screenName}-offline`);
                await page.context().setOffline(false);
            }
        },
    },
    {
        name: 'states-refused',
        sizes: ['phone', 'tablet'],
        createUser: createRefusedUser,
        run: async ({ page, user, capture, goTo }) => {
            const { projects, moodboards, clients, activity, queue } = MAIN_SCREENS;
            const paths = { projects, moodboards, clients, activity, queue, project: `/projects/${user.project.id}` };
            for (const [screenName, path] of Object.entries(paths)) {
                await goTo(path);
                await waitForText(page, "This didn't load");
                await capture(`${screenName}-error`);
            }
        },
    },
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
        sizes: ['smallPhone', 'tablet'],
        createUser: createLongNameOwner,
        run: async ({ page, user, capture, goTo }) => {
            await goTo(`/moodboards/${user.moodboard.id}`);
            await capture('board');
            const isPreview = ({ pathname }) => pathname.endsWith('preview.jpg');
            await page.route(isPreview, (route) => route.abort());
            await startDownload(page);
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
];
