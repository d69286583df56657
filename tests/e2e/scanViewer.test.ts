import sharp from 'sharp';

import { listRecords } from '@/functions/src/database/readRecords';

import { appBackend } from '../support/backends';
import { clickButton, getAppUrl, openDevice } from '../support/browser/devices';
import { createAdmin } from '../support/fixtures/accounts';
import { createScan } from '../support/fixtures/scans';

const openScan = async () => {
    const user = await createAdmin(appBackend);
    const scan = await createScan(user);
    const page = await openDevice({ deviceClass: 'tablet', user });
    await page.goto(getAppUrl(`/scans/${scan.id}`));
    return { page, scan };
};

test('tapping a wall in the zoomed plan selects it in the list', async () => {
    const { page } = await openScan();
    const wall = page.locator('[aria-label="Floor plan"] polyline[stroke-width="10"]').nth(4);
    const getWallBox = () => wall.evaluate((element) => element.getBoundingClientRect().toJSON());
    const fittedBox = await getWallBox();
    await page.mouse.dblclick(fittedBox.x + fittedBox.width / 2, fittedBox.y - 40);
    // The polyline's own length grows only when the plan is redrawn at the end of the zoom.
    await page.waitForFunction(
        ([element, fittedWidth]) => element.getBBox().width > fittedWidth * 2.4,
        [await wall.elementHandle(), fittedBox.width],
    );

    const zoomedBox = await getWallBox();
    await page.mouse.click(zoomedBox.x + zoomedBox.width / 2, zoomedBox.y);

    expect(await page.getByRole('button', { expanded: true }).getAttribute('aria-label')).toBe('Wall 3, 2.20 m');
});

test('a snapshot of the 3D view becomes a photo of the scan and opens in the Studio', async () => {
    const { page, scan } = await openScan();

    await page.getByRole('radio', { name: '3D' }).click();
    await clickButton(page, 'Open this view in the Studio');
    await page.waitForURL(/\/studio\//);

    const [photo] = await listRecords(appBackend, 'assets', { projectId: scan.projectId });
    const { channels } = await sharp(await appBackend.objectStore.read(photo.storageKey)).stats();
    expect(page.url()).toContain(`/studio/${photo.id}`);
    expect(photo).toMatchObject({ kind: 'photo', sourceScanId: scan.id });
    expect(channels[0].stdev).toBeGreaterThan(10);
});
