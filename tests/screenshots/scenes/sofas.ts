import { FOUR_ROOM_APARTMENT } from '@/dev/scans/layouts';

import { appBackend } from '../../support/backends';
import { clickButton } from '../../support/browser/devices';
import { createAdmin } from '../../support/fixtures/accounts';
import { buildCapture, buildRoomData } from '../../support/fixtures/captures';
import { createProject } from '../../support/fixtures/projects';
import { createScan } from '../../support/fixtures/scans';
import { createPlacedSofa, createSofa } from '../../support/fixtures/sofas';
import { DEVICES, TABLETS } from '../scene';

const EDITOR_SIZES = [...TABLETS, 'web'];
const LONG_NAME = `أريكة <b>Library</b> 🛋️ ${'with a very long name '.repeat(5)}`.slice(0, 120);

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).first().click();

const clickRepeatedly = async (page, name, clickCount) => {
    for (let index = 0; index < clickCount; index += 1) await clickButton(page, name);
};

export const scenes = [
    {
        name: 'sofas-seeded',
        sizes: [...DEVICES, 'web'],
        run: async ({ page, deviceClass, goTo, capture }) => {
            await goTo('/projects/canal-street-loft?tab=sofas');
            await page.getByRole('button', { name: 'Library corner' }).waitFor();
            await capture('list');
            await clickButton(page, 'Library corner');
            await page.getByText(/^Read-only/).waitFor();
            await capture('teammate');
            await clickButton(page, 'Back');
            await clickButton(page, 'Living room chaise');
            await page.getByText(/^Fits Living room/).waitFor();
            if (deviceClass !== 'phone') await clickButton(page, 'Module 3, Chaise');
            await capture('layout');
            await choose(page, 'In the room');
            await capture('room');
        },
    },
    {
        name: 'sofas-new',
        sizes: EDITOR_SIZES,
        createUser: () => createAdmin(appBackend),
        run: async ({ page, user, goTo, capture }) => {
            const project = await createProject(user);
            await goTo(`/projects/${project.id}?tab=sofas`);
            await page.getByText('No sofas yet').waitFor();
            await capture('empty');
            await clickButton(page, 'Configure a sofa');
            await choose(page, 'Arco');
            await choose(page, 'Rust velvet');
            await clickButton(page, 'U-shape');
            await clickButton(page, 'Add Ottoman');
            await capture('u-shape');
            await clickButton(page, 'Back');
            await capture('discard');
            await clickButton(page, 'Keep editing');
            await choose(page, 'In the room');
            await page.getByText(/no scans yet/).waitFor();
            await capture('no-scans');
            await clickButton(page, 'Save to project');
            await capture('name');
            await clickButton(page, 'Save');
            await clickButton(page, 'Sofa options');
            await capture('menu');
            await clickButton(page, 'Delete');
            await capture('delete');
        },
    },
    {
        name: 'sofas-fit',
        sizes: TABLETS,
        createUser: () => createAdmin(appBackend),
        run: async ({ page, user, goTo, capture }) => {
            const sofa = await createPlacedSofa(user);
            const roomData = buildRoomData(buildCapture(FOUR_ROOM_APARTMENT));
            await createScan(user, { projectId: sofa.projectId, name: 'Apartment', roomData });
            await goTo(`/sofas/${sofa.id}`);
            await choose(page, 'In the room');
            await clickButton(page, 'Turn 15° clockwise');
            await capture('crossing');
            await clickButton(page, 'Undo');
            await clickButton(page, 'Turn 90° clockwise');
            await clickRepeatedly(page, 'Move down', 26);
            await clickRepeatedly(page, 'Move left', 6);
            await capture('door');
            await choose(page, 'Apartment');
            await capture('narrow-door');
        },
    },
    {
        name: 'sofas-states',
        sizes: DEVICES,
        createUser: () => createAdmin(appBackend),
        run: async ({ page, user, goTo, capture }) => {
            const placement = { scanId: 'deleted-scan', story: 0, x: 1, y: 1, angleDeg: 0 };
            const modules = ['ottoman', ...Array(10).fill('narrowSeat'), 'chaise'];
            const sofa = await createSofa(user, { name: LONG_NAME, placement, modules });
            await appBackend.firestore.doc(`users/${user.userId}`).update({ unitSystem: 'imperial' });
            await goTo(`/projects/${sofa.projectId}?tab=sofas`);
            await page.getByRole('button', { name: /Library/ }).waitFor();
            await capture('long-name');
            await page.getByRole('button', { name: /Library/ }).click();
            await page.getByText(/stood in was deleted/).waitFor();
            await page.context().setOffline(true);
            await capture('offline-without-scan');
        },
    },
];
