import { appBackend } from '../support/backends';
import { openDevice } from '../support/browser/devices';
import { createAdmin } from '../support/fixtures/accounts';
import { createOpportunity } from '../support/fixtures/clients';

test('dragging a card to another column changes its stage', async () => {
    const user = await createAdmin(appBackend);
    await createOpportunity(user, { title: 'Garden studio', stage: 'lead' });
    const page = await openDevice({ deviceClass: 'tablet', user });
    await page.getByRole('tab', { name: 'Clients' }).click();
    const card = page.getByRole('button', { name: 'Garden studio' });
    const wonColumn = page.getByRole('region', { name: 'Won' });
    await card.hover();
    const [cardBox, columnBox] = [await card.boundingBox(), await wonColumn.boundingBox()];

    await page.mouse.down();
    await page.mouse.move(columnBox.x + columnBox.width / 2, cardBox.y + cardBox.height / 2, { steps: 20 });
    await page.mouse.up();

    await wonColumn.getByRole('button', { name: 'Garden studio' }).waitFor();
    expect(await page.getByRole('dialog').count()).toBe(0);
});
