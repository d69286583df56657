import { clickButton, getAppUrl } from './devices';

export const openEditor = async (page, moodboardId) => {
    await page.goto(getAppUrl(`/moodboards/${moodboardId}/edit`));
    await page.getByRole('button', { name: 'Undo' }).waitFor();
};

export const waitForSaveStatus = (page, statusText) =>
    page.getByRole('status').getByText(statusText, { exact: true }).waitFor();

export const uploadImages = async (page, files) => {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, 'Upload images')]);
    await fileChooser.setFiles(files);
};

export const addColor = async (page, { code, name }) => {
    await clickButton(page, 'Add a color');
    await page.getByRole('textbox', { name: 'Color code' }).fill(code);
    await page.getByRole('textbox', { name: 'Name (optional)' }).fill(name);
    await clickButton(page, 'Add');
    await page.getByRole('button', { name, exact: true }).waitFor();
};

const getCenter = async (locator) => {
    const { x, y, width, height } = await locator.boundingBox();
    return [x + width / 2, y + height / 2];
};

/** Presses on `source` and moves to `target`. The caller releases the button. */
export const dragOver = async (page, source, target) => {
    await source.hover();
    await page.mouse.down();
    await page.mouse.move(...(await getCenter(target)), { steps: 12 });
};
