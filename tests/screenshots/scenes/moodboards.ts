import { mkdir } from 'node:fs/promises';

import { isCollageItem } from '@/domain/moodboards/items';

import { appBackend } from '../../support/backends';
import { clickButton } from '../../support/browser/devices';
import { addColor, dragOver, uploadImages, waitForSaveStatus } from '../../support/browser/moodboardEditor';
import { createAdmin } from '../../support/fixtures/accounts';
import { createFilledMoodboard, createMoodboard } from '../../support/fixtures/moodboards';
import { createPhoto, createProject, createVersion } from '../../support/fixtures/projects';
import { DEVICES } from '../scene';

const ALL_SIZES = [...DEVICES, 'web'];
const LONG_NAME = '🏡 <b>Loft</b> & "attic" مشروع البيت الكبير with a very long name that goes on '.padEnd(
    120,
    'and on ',
);

const getButton = (page, name) => page.getByRole('button', { name, exact: true }).last();

const createOwnerWithBoard = async (createBoard, fields = {}) => {
    const user = await createAdmin(appBackend);
    const project = await createProject(user, { name: 'Canal Street Loft' });
    await createVersion(user, await createPhoto(user, project));
    return { ...user, moodboard: await createBoard(user, { projectId: project.id, ...fields }) };
};

const createOwnerWithLongTexts = async () => {
    const user = await createAdmin(appBackend);
    const { items, slides, ...board } = await createFilledMoodboard(user, { title: LONG_NAME });
    const moodboard = await createMoodboard(user, {
        ...board,
        items: items.map((item) => ({ ...item, label: LONG_NAME })),
        slides: slides.map((slide) => ({ ...slide, title: LONG_NAME, caption: LONG_NAME.repeat(2) })),
    });
    return { ...user, moodboard };
};

const createTwoImageMoodboard = async (user, fields) => {
    const board = await createFilledMoodboard(user, fields);
    return createMoodboard(user, { ...board, items: board.items.filter(isCollageItem).slice(0, 2), slides: [] });
};

/** Prints the page that "Export PDF" hands to the browser's print dialog. */
const savePdf = async (page, fileName) => {
    await clickButton(page, 'Export PDF');
    const html = await page.locator('#print-frame').getAttribute('srcdoc');
    const printPage = await page.context().newPage();
    await printPage.setContent(html);
    await mkdir('screenshots/print', { recursive: true });
    await printPage.pdf({ path: `screenshots/print/${fileName}`, preferCSSPageSize: true });
    await printPage.close();
};

const captureSlides = async ({ page, capture }, statePrefix, slideCount) => {
    await clickButton(page, 'Present');
    for (let slideNumber = 1; slideNumber <= slideCount; slideNumber += 1) {
        await page.getByText(`${slideNumber} / 6`).waitFor();
        await capture(`${statePrefix}-${slideNumber}`);
        await page.keyboard.press('ArrowRight');
    }
};

export const scenes = [
    {
        name: 'moodboards-seeded',
        sizes: ALL_SIZES,
        run: async ({ page, capture, deviceClass }) => {
            await page.getByRole('tab', { name: 'Moodboards' }).click();
            await getButton(page, 'Warm minimal').waitFor();
            await capture('grid');
            await clickButton(page, 'Warm minimal');
            await capture('board');
            await clickButton(page, 'Travertine');
            await capture('item');
            await clickButton(page, 'Close');
            await getButton(page, 'Slide 6').scrollIntoViewIfNeeded();
            await capture('board-end');
            if (deviceClass === 'web') await savePdf(page, 'moodboard.pdf');
            await captureSlides({ page, capture }, 'slide', 6);
            const { width, height } = page.viewportSize();
            await page.setViewportSize({ width: height, height: width });
            await capture('slide-rotated');
            await page.setViewportSize({ width, height });
            await clickButton(page, 'Close presentation');
            await page.context().setOffline(true);
            await capture('offline');
        },
    },
    {
        name: 'moodboards-empty',
        sizes: ALL_SIZES,
        createUser: () => createAdmin(appBackend),
        run: async ({ page, user, capture, goTo }) => {
            await page.getByRole('tab', { name: 'Moodboards' }).click();
            await page.getByText('No moodboards yet').waitFor();
            await capture('grid');
            const { id } = await createMoodboard(user);
            await capture('tile');
            await clickButton(page, 'Warm minimal');
            await capture('board');
            await goTo(`/moodboards/${id}/present`);
            await page.getByText('No slides yet').waitFor();
            await capture('presentation');
        },
    },
    {
        name: 'moodboards-two-images',
        sizes: ALL_SIZES,
        createUser: () => createOwnerWithBoard(createTwoImageMoodboard),
        run: async ({ page, user, capture, goTo }) => {
            // Only the web opens the editor here; the devices show the board.
            await goTo(`/moodboards/${user.moodboard.id}/edit`);
            await getButton(page, 'Travertine').waitFor();
            await capture('collage');
        },
    },
    {
        name: 'moodboards-long-texts',
        sizes: ALL_SIZES,
        createUser: createOwnerWithLongTexts,
        run: async ({ page, capture, deviceClass }) => {
            await page.getByRole('tab', { name: 'Moodboards' }).click();
            await capture('grid');
            await page.getByText('14 items').click();
            await capture('board');
            if (deviceClass === 'web') await savePdf(page, 'moodboard-long-texts.pdf');
            await captureSlides({ page, capture }, 'slide', 5);
        },
    },
    {
        name: 'moodboard-editor-new',
        sizes: ['web'],
        createUser: () => createOwnerWithBoard(createMoodboard),
        run: async ({ page, capture }) => {
            await page.getByRole('tab', { name: 'Moodboards' }).click();
            await clickButton(page, 'New moodboard');
            await page.getByRole('textbox', { name: 'Title' }).fill('Evening light');
            await capture('form');
            await clickButton(page, 'Canal Street Loft');
            await clickButton(page, 'Create');
            await page.getByText('Start with an image').waitFor();
            await capture('empty');
            await clickButton(page, 'Add from a project');
            await page.getByRole('checkbox', { name: 'Render 1' }).click();
            await capture('project-images');
            await clickButton(page, 'Add 1 image');
            await getButton(page, 'Image').waitFor();
            await capture('first-image');
            await uploadImages(page, ['dev/seed/media/materials/oak.jpg', 'dev/seed/media/catalog.csv']);
            await getButton(page, 'Dismiss').waitFor();
            await capture('import-failed');
            await clickButton(page, 'Dismiss');
            await clickButton(page, 'Add a color');
            await capture('color-empty');
            await page.getByRole('textbox', { name: 'Color code' }).fill('rust');
            await clickButton(page, 'Add');
            await capture('color-invalid');
            await page
                .getByRole('dialog')
                .getByRole('button', { name: /^Use #/ })
                .nth(2)
                .click();
            await capture('color');
            await clickButton(page, 'Add');
            await clickButton(page, 'Add a product');
            await capture('catalog');
            await clickButton(page, 'Brevik lounge chair');
            await clickButton(page, 'Add a material');
            await clickButton(page, 'From the catalog');
            await clickButton(page, 'Green zellige');
            await page.getByText('5 of 60').waitFor();
            await clickButton(page, 'Board actions');
            await clickButton(page, 'Rename or link a project');
            await page.getByRole('textbox', { name: 'Title' }).fill('Evening glow');
            await capture('details');
            await clickButton(page, 'Unlink project');
            await clickButton(page, 'Save');
            await page.getByRole('heading', { name: 'Evening glow' }).waitFor();
            await capture('renamed');
            await page.getByRole('radio', { name: 'Slides' }).click();
            await capture('no-slides');
            await clickButton(page, 'Create presentation');
            await capture('generated');
            await clickButton(page, 'Add slide');
            await page.getByRole('radio', { name: 'Pair' }).click();
            await dragOver(page, getButton(page, 'Slide 2'), getButton(page, 'Slide 4'));
            await capture('slide-dragging');
            await page.mouse.up();
            await clickButton(page, 'Present');
            await capture('presenting');
        },
    },
    {
        name: 'moodboard-editor-filled',
        sizes: ['web'],
        createUser: () => createOwnerWithBoard(createFilledMoodboard),
        run: async ({ page, user, capture }) => {
            await page.getByRole('tab', { name: 'Moodboards' }).click();
            await page.getByRole('button', { name: /^Warm minimal/ }).click();
            await clickButton(page, 'Edit');
            await getButton(page, 'Undo').waitFor();
            await capture('board');
            await clickButton(page, 'Travertine');
            await capture('item');
            await dragOver(page, getButton(page, 'Travertine'), getButton(page, 'Linen'));
            await capture('dragging');
            await page.mouse.up();
            await clickButton(page, 'Oak');
            await dragOver(page, page.getByTestId('resize-handle'), getButton(page, 'Travertine'));
            await capture('resizing');
            await page.mouse.up();
            await clickButton(page, 'Rust');
            await capture('color');
            await page.getByRole('radio', { name: 'Slides' }).click();
            await clickButton(page, 'Slide 2');
            await capture('slides');
            await page.setViewportSize({ width: 820, height: 900 });
            await capture('narrow');
            await page.setViewportSize({ width: 1440, height: 900 });
            await page.getByRole('radio', { name: 'Board' }).click();
            await waitForSaveStatus(page, 'Saved');
            await page.context().setOffline(true);
            await addColor(page, { code: '#223344', name: 'Ink' });
            await capture('offline');
            await createMoodboard(user, { ...user.moodboard, revision: 100 });
            await page.context().setOffline(false);
            await getButton(page, 'Keep my changes').waitFor();
            await capture('conflict');
            await clickButton(page, 'Keep my changes');
            await waitForSaveStatus(page, 'Saved');
            await clickButton(page, 'Board actions');
            await capture('menu');
            await clickButton(page, 'Duplicate');
            await page.getByRole('heading', { name: 'Warm minimal copy' }).waitFor();
            await clickButton(page, 'Board actions');
            await clickButton(page, 'Delete');
            await page.getByRole('heading', { name: /^Delete/ }).waitFor();
            await capture('delete');
            await clickButton(page, 'Delete');
            await getButton(page, 'New moodboard').waitFor();
            await capture('deleted');
        },
    },
];
