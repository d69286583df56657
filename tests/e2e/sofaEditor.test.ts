import { appBackend } from '../support/backends';
import { clickButton, getAppUrl, openDevice } from '../support/browser/devices';
import { createAdmin } from '../support/fixtures/accounts';
import { createPlacedSofa } from '../support/fixtures/sofas';

const openPlacedSofa = async () => {
    const user = await createAdmin(appBackend);
    const sofa = await createPlacedSofa(user);
    const page = await openDevice({ deviceClass: 'web', user });
    await page.goto(getAppUrl(`/projects/${sofa.projectId}?tab=sofas`));
    await clickButton(page, sofa.name);
    return page;
};

test('a sofa that is dropped near a wall snaps to it', async () => {
    const page = await openPlacedSofa();
    await page.getByRole('radio', { name: 'In the room' }).click();
    const plan = page.getByRole('img', { name: 'Sofa on the floor plan' });
    await plan.getByText('111 cm').first().waitFor();
    const { x, y, width, height } = await plan.boundingBox();
    // The 5.4 m room and its margins fill the height, so this is within 0.2 m of the 1.11 m to the wall.
    const dragDistance = height / 5.4 - 10;

    await page.mouse.move(x + width / 2, y + height / 4);
    await page.mouse.down();
    await page.mouse.move(x + width / 2 - dragDistance, y + height / 4, { steps: 20 });
    await page.mouse.up();

    await plan.getByText('222 cm').waitFor();
    expect(await page.getByText('Against the wall').count()).toBe(2);
});

test("the browser's Back button asks before it discards changes", async () => {
    const page = await openPlacedSofa();
    await clickButton(page, 'Straight');

    await page.goBack();
    await clickButton(page, 'Keep editing');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    expect(page.url()).toContain('/sofas/');

    await page.goBack();
    await clickButton(page, 'Discard');
    await page.waitForURL(/tab=sofas/);
    expect(await page.getByRole('button', { name: 'Configure a sofa' }).isVisible()).toBe(true);
});
