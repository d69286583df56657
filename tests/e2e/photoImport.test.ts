import { listRecords } from '@/functions/src/database/readRecords';

import { appBackend } from '../support/backends';
import { addPhotos } from '../support/browser/addPhotos';
import { clickButton, openDevice } from '../support/browser/devices';
import { createAdmin } from '../support/fixtures/accounts';
import { createDamagedJpeg, createJpeg, createOversizedJpeg, findRedCorner } from '../support/fixtures/images';
import { createProject } from '../support/fixtures/projects';

test('a browser imports the good photos of a batch upright, and names the cause for each other file', async () => {
    const owner = await createAdmin(appBackend);
    const project = await createProject(owner, { name: 'Loft' });
    const page = await openDevice({ deviceClass: 'web', user: owner });
    await clickButton(page, 'Loft');

    await addPhotos(page, {
        'damaged.jpg': await createDamagedJpeg(),
        'mirrored.jpg': await createJpeg({ width: 120, height: 80, orientation: 2 }),
        'oversized.jpg': await createOversizedJpeg(),
        'notes.jpg': Buffer.from('Not an image'),
        'rotated.png': await createJpeg({ width: 6000, height: 3000, orientation: 8 }),
    });
    await page.getByRole('heading', { name: '3 files not added' }).waitFor();

    expect(await page.getByRole('dialog').getByRole('alert').allTextContents()).toEqual([
        'This file is damaged and could not be opened.',
        'This file is larger than 25 MB.',
        "This file isn't a JPEG, PNG or HEIC image.",
    ]);
    const photos = await listRecords(appBackend, 'assets', { projectId: project.id });
    const descriptions = photos.map(
        async ({ width, height, storageKey }) =>
            `${width}x${height}, ${await findRedCorner(await appBackend.objectStore.read(storageKey))}`,
    );
    expect((await Promise.all(descriptions)).sort()).toEqual(['120x80, top right', '2048x4096, bottom left']);
});
