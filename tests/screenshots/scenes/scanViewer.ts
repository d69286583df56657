import { saveRecords } from '@/dev/seed/seedContext';
import { getRecord } from '@/functions/src/database/readRecords';

import { appBackend } from '../../support/backends';
import { clickButton } from '../../support/browser/devices';
import { createAdmin } from '../../support/fixtures/accounts';
import { buildRoomData, buildTwoStoryCapture } from '../../support/fixtures/captures';
import { createScan } from '../../support/fixtures/scans';
import { DEVICES } from '../scene';

const LONG_NAME = '🛋 <b>Salon</b> غرفة المعيشة and the rooms upstairs '.repeat(3).slice(0, 120);

const openModel = async (page) => {
    await page.getByRole('radio', { name: '3D' }).click();
    await page.getByLabel('Loading 3D model').waitFor({ state: 'detached' });
};

export const scenes = [
    {
        name: 'scan-viewer',
        sizes: DEVICES,
        run: async ({ page, capture, goTo }) => {
            await goTo('/scans/loft-living-room');
            await clickButton(page, 'Wall 2, 3.40 m');
            await capture('plan');
            await clickButton(page, 'Wall 2, 3.40 m');
            await openModel(page);
            await capture('model');
            await clickButton(page, 'Export');
            await capture('export');

            await goTo('/scans/loft-apartment');
            await page.getByRole('img', { name: 'Floor plan' }).waitFor();
            await capture('apartment');
            await page.getByRole('img', { name: 'Floor plan' }).dblclick({ position: { x: 260, y: 200 } });
            await capture('zoomed');
            await page.context().setOffline(true);
            await capture('offline');
        },
    },
    {
        name: 'scan-viewer-edge-cases',
        sizes: DEVICES,
        createUser: () => createAdmin(appBackend),
        run: async ({ page, user, deviceClass, capture, goTo }) => {
            const profile = await getRecord(appBackend, 'users', user.userId);
            await saveRecords(appBackend, 'users', [{ ...profile, unitSystem: 'imperial' }]);
            const twoStoryCapture = buildTwoStoryCapture();
            twoStoryCapture.walls.splice(-4, 1);
            const scan = await createScan(user, { name: LONG_NAME, roomData: buildRoomData(twoStoryCapture) });
            await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');

            await goTo(`/scans/${scan.id}`);
            await page.getByRole('img', { name: 'Floor plan' }).waitFor();
            await capture('estimate-in-feet');
            await openModel(page);
            await capture('without-webgl');
            if (deviceClass === 'tablet') {
                await clickButton(page, 'Scan options');
                await clickButton(page, 'Delete');
                await capture('delete');
            } else {
                await page.getByRole('radio', { name: 'Plan' }).click();
                await clickButton(page, 'Show more measurements');
                await capture('expanded');
            }
        },
    },
];
