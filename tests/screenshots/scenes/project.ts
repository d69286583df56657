import { readdir, readFile } from 'node:fs/promises';

import { saveRecords } from '@/dev/seed/seedContext';

import { appBackend } from '../../support/backends';
import { addPhotos } from '../../support/browser/addPhotos';
import { clickButton } from '../../support/browser/devices';
import { createAdmin, createTeammate } from '../../support/fixtures/accounts';
import { createDamagedJpeg, createOversizedJpeg } from '../../support/fixtures/images';
import { createPhoto, createProject, createVersion } from '../../support/fixtures/projects';
import { DEVICES, TABLETS } from '../scene';

const LONG_NAME =
    'Penthouse 🏙️ <b>renovation</b> & terrace for بيت العائلة الكبير on the old harbor, phases one to four '
        .repeat(2)
        .slice(0, 120);

const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

const createOwner = async (projectFields = {}) => {
    const owner = await createAdmin(appBackend, { name: 'Maya Ruiz' });
    return { ...owner, project: await createProject(owner, projectFields) };
};

const createOwnerOfBusyProject = async () => {
    const owner = await createOwner({ name: LONG_NAME });
    const teammate = await createTeammate(owner, { name: 'Tomás Vidal' });
    const fileNames = await readdir('dev/seed/media/rooms');
    const [photo] = await Promise.all(
        fileNames.map((fileName) => createPhoto(owner, owner.project, { fileName: `rooms/${fileName}` })),
    );
    await createVersion(teammate, photo, { note: LONG_NAME, prompt: LONG_NAME.repeat(4) });
    return owner;
};

export const scenes = [
    {
        name: 'project-seeded',
        sizes: [...DEVICES, 'web'],
        run: async ({ page, capture }) => {
            await clickButton(page, 'Canal Street Loft');
            await capture('images');
            await openTab(page, 'Renders');
            await capture('renders');
            await clickButton(page, 'Render 1');
            await capture('viewer');
            await page.getByRole('img', { name: 'Render 1' }).dblclick();
            await capture('viewer-zoomed');
            await clickButton(page, 'Back');
            await openTab(page, 'Versions');
            await capture('versions');
            await clickButton(page, 'Share project');
            await capture('client-pdf');
            await clickButton(page, 'Cancel');
            await clickButton(page, 'Version 1');
            await capture('version');
            await page.getByRole('radio', { name: 'Version 2' }).click();
            await clickButton(page, 'Share');
            await capture('version-share');
            await clickButton(page, 'Close');
            await clickButton(page, 'Back');
            await clickButton(page, 'Back');
            await clickButton(page, 'Casa Arco');
            await capture('teammate');
            await page.context().setOffline(true);
            await openTab(page, 'Versions');
            await capture('offline');
        },
    },
    {
        name: 'project-long',
        sizes: DEVICES,
        createUser: createOwnerOfBusyProject,
        run: async ({ page, deviceClass, capture }) => {
            await clickButton(page, LONG_NAME);
            await page.getByRole('button', { name: 'Photo 1', exact: true }).waitFor();
            await capture('images');
            await page.getByRole('button', { name: 'Photo 1', exact: true }).hover();
            await page.mouse.wheel(0, 200);
            await capture('scrolled');
            await openTab(page, 'Versions');
            await capture('versions');
            await clickButton(page, 'Version 1');
            await capture('version');
            if (deviceClass === 'phone') return;
            await clickButton(page, 'Back');
            await clickButton(page, 'Project options');
            await capture('options');
            await clickButton(page, 'Choose cover');
            await capture('cover-renders');
            await page.getByRole('radio', { name: 'Photos' }).click();
            await capture('cover-photos');
            await clickButton(page, 'Close');
            await clickButton(page, 'Project options');
            await clickButton(page, 'Delete project');
            await capture('delete');
        },
    },
    {
        name: 'project-deletion',
        sizes: DEVICES,
        createUser: createOwner,
        run: async ({ page, user, capture }) => {
            await clickButton(page, 'Loft');
            await saveRecords(appBackend, 'projects', [{ ...user.project, isDeleting: true }]);
            await page.getByText('Being deleted').waitFor();
            await capture('progress');
        },
    },
    {
        name: 'project-import',
        sizes: TABLETS,
        createUser: createOwner,
        run: async ({ page, capture }) => {
            const isUpload = (url) => url.pathname.startsWith('/uploads/');
            const heldRoutes = [];
            await clickButton(page, 'Loft');
            await page.route(isUpload, (route) => heldRoutes.push(route), { times: 1 });
            await addPhotos(page, {
                'IMG_2041.jpg': await readFile('dev/seed/media/rooms/loft-site.jpg'),
                'IMG_2042.jpg': await createDamagedJpeg(),
                'Panorama of the whole floor.jpg': await createOversizedJpeg(),
                'Survey.pdf': Buffer.from('%PDF-1.7'),
            });
            await capture('progress');
            await heldRoutes[0].continue();
            await page.getByRole('heading', { name: '3 files not added' }).waitFor();
            await capture('failures');
            await clickButton(page, 'Close');
            await clickButton(page, 'Photo 1');
            await clickButton(page, 'Delete photo');
            await capture('delete-photo');
        },
    },
];
