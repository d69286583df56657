import { getRecord, listRecords } from '@/functions/src/database/readRecords';

import { appBackend } from '../support/backends';
import { clickButton, getAppUrl, openDevice } from '../support/browser/devices';
import { addColor, dragOver, openEditor, uploadImages, waitForSaveStatus } from '../support/browser/moodboardEditor';
import { createAdmin } from '../support/fixtures/accounts';
import { createMoodboard } from '../support/fixtures/moodboards';
import { createPhoto, createProject } from '../support/fixtures/projects';

const TEST_TIMEOUT_MS = 300_000;
const EDIT_CONTROL_NAME = /^(New|Add|Edit|Upload|Remove|Undo|Board actions)/;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

const buildBoard = async (page) => {
    await page.getByRole('tab', { name: 'Moodboards' }).click();
    await clickButton(page, 'New moodboard');
    await page.getByRole('textbox', { name: 'Title' }).fill('Evening light');
    await clickButton(page, 'Loft');
    await clickButton(page, 'Create');

    await clickButton(page, 'Add from a project');
    await page.getByRole('checkbox', { name: 'Photo 1' }).click();
    await clickButton(page, 'Add 1 image');
    await clickButton(page, 'Image');
    await page.getByRole('textbox', { name: 'Label' }).fill('Today');
    await page.getByRole('radio', { name: '2 wide, 1 high' }).click();

    await uploadImages(page, 'dev/seed/media/materials/oak.jpg');
    await getButton(page, 'Image').waitFor();
    await dragOver(page, getButton(page, 'Image'), getButton(page, 'Today'));
    await page.mouse.up();

    await addColor(page, { code: 'a8552f', name: 'Rust' });
    await clickButton(page, 'Rust');
    await page.keyboard.press('Delete');
    await page.getByText('2 of 60').waitFor();
    await page.keyboard.press('Control+z');

    await page.getByRole('radio', { name: 'Slides' }).click();
    await clickButton(page, 'Create presentation');
    await waitForSaveStatus(page, 'Saved');
};

const swipeLeft = async (page) => {
    const { width, height } = page.viewportSize();
    await page.mouse.move(width * 0.9, height / 2);
    await page.mouse.down();
    await page.mouse.move(width * 0.1, height / 2, { steps: 8 });
    await page.mouse.up();
};

const listSavedLabels = async ({ id }) =>
    (await getRecord(appBackend, 'moodboards', id)).items.map(({ label }) => label);

test(
    'a board built on the web appears with its slides on phone and tablet, read-only even at the editor address',
    async () => {
        const user = await createAdmin(appBackend);
        await createPhoto(user, await createProject(user));
        await buildBoard(await openDevice({ deviceClass: 'web', user }));

        const [moodboard] = await listRecords(appBackend, 'moodboards', { workspaceId: user.workspaceId });
        expect(moodboard.items).toMatchObject([{ label: '' }, { label: 'Today', columnSpan: 2 }, { ref: '#A8552F' }]);

        for (const deviceClass of ['phone', 'tablet']) {
            const page = await openDevice({ deviceClass, user });
            await page.getByRole('tab', { name: 'Moodboards' }).click();
            await page.getByText('3 items · 4 slides').waitFor();
            expect(await page.getByRole('button', { name: EDIT_CONTROL_NAME }).count()).toBe(0);

            await page.goto(getAppUrl(`/moodboards/${moodboard.id}/edit`));
            await getButton(page, 'Rust').waitFor();
            expect(await page.getByRole('button', { name: EDIT_CONTROL_NAME }).count()).toBe(0);

            await clickButton(page, 'Present');
            await page.getByText('1 / 4').waitFor();
            await swipeLeft(page);
            await page.getByText('2 / 4').waitFor();
            await page.context().close();
        }
        expect(await listRecords(appBackend, 'activityEvents', { targetId: moodboard.id })).toMatchObject([
            { type: 'moodboard_created', targetName: 'Evening light' },
        ]);
    },
    TEST_TIMEOUT_MS,
);

test(
    'an offline edit survives closing its tab, and does not overwrite a newer save until the user chooses it',
    async () => {
        const user = await createAdmin(appBackend);
        const moodboard = await createMoodboard(user);
        const [offlinePage, otherPage] = await Promise.all([0, 1].map(() => openDevice({ deviceClass: 'web', user })));
        await Promise.all([openEditor(offlinePage, moodboard.id), openEditor(otherPage, moodboard.id)]);
        const context = offlinePage.context();

        await context.setOffline(true);
        await addColor(offlinePage, { code: '#6B7040', name: 'Olive' });
        await waitForSaveStatus(offlinePage, 'Kept on this device');
        await offlinePage.close();
        await addColor(otherPage, { code: '#A8552F', name: 'Rust' });
        await waitForSaveStatus(otherPage, 'Saved');

        await context.setOffline(false);
        const reopenedPage = await context.newPage();
        await reopenedPage.goto(getAppUrl(`/moodboards/${moodboard.id}/edit?device=web`));
        await getButton(reopenedPage, 'Keep my changes').waitFor();
        expect(await listSavedLabels(moodboard)).toEqual(['Rust']);

        await clickButton(reopenedPage, 'Keep my changes');
        await getButton(otherPage, 'Olive').waitFor();
        expect(await listSavedLabels(moodboard)).toEqual(['Olive']);
    },
    TEST_TIMEOUT_MS,
);
