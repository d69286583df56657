import { readFile } from 'node:fs/promises';

import { appBackend } from '../support/backends';
import { addPhotos } from '../support/browser/addPhotos';
import { circleOnPhoto } from '../support/browser/canvas';
import { clickButton, openDevice } from '../support/browser/devices';
import { createAdmin } from '../support/fixtures/accounts';
import { getSentRequest } from '../support/fixtures/studio';

const PHOTO_PATH = 'dev/seed/media/rooms/loft-site.jpg';
const EDIT_CONTROL_NAME = /New project|Add photo|Studio|Restore|Rename|Archive|Delete/;
const TEST_TIMEOUT_MS = 240_000;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test(
    'a site photo becomes version 1 on a tablet, and appears live and read-only on a phone',
    async () => {
        const user = await createAdmin(appBackend, { creditBalance: 3 });
        const [tablet, phone] = await Promise.all(
            ['tablet', 'phone'].map((deviceClass) => openDevice({ deviceClass, user })),
        );

        await clickButton(tablet, 'New project');
        await tablet.getByRole('textbox', { name: 'Project name' }).fill('Loft');
        await clickButton(tablet, 'Create');
        await clickButton(phone, 'Loft');

        await clickButton(tablet, 'Loft');
        await addPhotos(tablet, { 'loft.jpg': await readFile(PHOTO_PATH) });
        await getButton(phone, 'Photo 1').waitFor();
        await phone.getByRole('tab', { name: 'Versions' }).click();
        await phone.getByText('No versions yet').waitFor();

        await clickButton(tablet, 'Photo 1');
        await clickButton(tablet, 'Open in Studio');
        await circleOnPhoto(tablet, { x: 0.65, y: 0.65, radiusX: 0.2, radiusY: 0.15 });
        await tablet.getByRole('textbox', { name: 'What should change?' }).fill('A sofa in moss velvet');
        await clickButton(tablet, 'Generate · 1 credit');
        await clickButton(tablet, 'Accept');
        await tablet.getByRole('progressbar', { name: 'Progress', exact: true }).waitFor();
        await tablet.getByRole('slider', { name: 'Compare Before and After' }).waitFor();
        await clickButton(tablet, 'Save as render');
        await tablet.getByRole('textbox', { name: 'Note' }).fill('Moss velvet');
        await clickButton(tablet, 'Save');
        await getButton(tablet, 'Open version 1').waitFor();

        await getButton(phone, 'Version 1').waitFor();
        await phone.getByRole('tab', { name: 'Renders' }).click();
        await getButton(phone, 'Render 1').waitFor();
        expect(await phone.getByRole('button', { name: EDIT_CONTROL_NAME }).count()).toBe(0);

        await phone.getByRole('tab', { name: 'Versions' }).click();
        await clickButton(phone, 'Version 1');
        await phone.getByRole('slider', { name: 'Compare Before and After' }).waitFor();
        await phone.getByRole('img', { name: 'Source with marks' }).last().waitFor();
        expect(await phone.getByRole('heading', { name: 'Moss velvet' }).isVisible()).toBe(true);
        expect(await phone.getByRole('button', { name: EDIT_CONTROL_NAME }).count()).toBe(0);
        expect(await getSentRequest(user)).toMatchObject({ isRestUnchanged: true, marks: [{ kind: 'brush' }] });
    },
    TEST_TIMEOUT_MS,
);
