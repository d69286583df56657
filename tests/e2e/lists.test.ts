import { setTimeout as delay } from 'node:timers/promises';

import { TAB_IDLE_TIMEOUT_MS } from '@/context/idleTab';
import { saveRecords } from '@/dev/seed/seedContext';

import { appBackend } from '../support/backends';
import { openDevice } from '../support/browser/devices';
import { createAdmin } from '../support/fixtures/accounts';
import { buildProject } from '../support/fixtures/projects';

const PROJECT_COUNT = 20;

/** Opens Projects on a phone, with "Loft 0" first, and scrolls it down by `offsetPx`. */
const openScrolledProjects = async (offsetPx) => {
    const user = await createAdmin(appBackend);
    const projects = Array.from({ length: PROJECT_COUNT }, (_, index) =>
        buildProject(user, { name: `Loft ${index}`, updatedAt: Date.now() - index * 1000 }),
    );
    await saveRecords(appBackend, 'projects', projects);
    const page = await openDevice({ deviceClass: 'phone', user });
    await page.getByRole('button', { name: 'Loft 0' }).hover();
    await Promise.all([
        page.evaluate(() => new Promise((resolve) => addEventListener('scrollend', () => resolve(null), true))),
        page.mouse.wheel(0, offsetPx),
    ]);
    return page;
};

/** Shows More until Projects has released its rows. */
const leaveProjectsIdle = async (page) => {
    await page.clock.install();
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Sign out' }).waitFor();
    await page.clock.fastForward(TAB_IDLE_TIMEOUT_MS);
    await page
        .getByText(/^Loft \d/)
        .first()
        .waitFor({ state: 'detached' });
};

test('a search keeps the keyboard when fewer results shorten a scrolled list', async () => {
    const page = await openScrolledProjects(40);
    await page.getByRole('searchbox').click();
    await page.keyboard.type('Loft 17');
    await page.getByRole('button', { name: 'Loft 0' }).waitFor({ state: 'hidden' });
    await page.getByRole('button', { name: 'Loft 17' }).waitFor();

    await page.keyboard.type('00', { delay: 200 });

    expect(await page.getByRole('searchbox').inputValue()).toBe('Loft 1700');
});

test('a search survives keystrokes that come while the previous results render', async () => {
    const page = await openScrolledProjects(40);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setCPUThrottlingRate', { rate: 6 });
    await page.getByRole('searchbox').fill('Loft 17');
    await page.getByRole('button', { name: 'Loft 17' }).waitFor();

    // A text with one match, then with all of them, then with one again.
    for (const delayMs of [0, 20, 40, 60, 80, 100, 140, 180]) {
        await page.keyboard.press('Backspace');
        await page.keyboard.press('Backspace');
        await delay(delayMs);
        await page.keyboard.type('17');
        await delay(300);
    }

    expect(await page.getByRole('button', { name: /^Loft/ }).allTextContents()).toEqual([
        expect.stringContaining('Loft 17'),
    ]);
});

test('a tab that has released its rows returns at the same scroll position', async () => {
    const page = await openScrolledProjects(2000);
    const tile = page.getByRole('button', { name: 'Loft 7' });
    const expectedBounds = await tile.boundingBox();
    await leaveProjectsIdle(page);

    await page.getByRole('tab', { name: 'Projects' }).click();

    await tile.waitFor();
    expect(await tile.boundingBox()).toEqual(expectedBounds);
});
