import { clickButton } from './devices';

/** Presses "Add photo" and chooses `files`, which maps each file name to its bytes. */
export const addPhotos = async (page, files) => {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, 'Add photo')]);
    await fileChooser.setFiles(
        Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'image/jpeg' })),
    );
};
