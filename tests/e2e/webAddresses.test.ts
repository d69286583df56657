import { appBackend } from '../support/backends';
import { clickButton, getAppUrl, openDevice } from '../support/browser/devices';
import { createAdmin, TEST_PASSWORD } from '../support/fixtures/accounts';
import { createPhoto, createProject } from '../support/fixtures/projects';

test("a project's address survives a reload", async () => {
    const user = await createAdmin(appBackend);
    const project = await createProject(user, { name: 'Loft' });
    const page = await openDevice({ deviceClass: 'web', user });
    await clickButton(page, 'Loft');
    await page.getByRole('tab', { name: 'Versions' }).waitFor();

    await page.reload();

    await page.getByRole('heading', { name: 'Loft' }).waitFor();
    expect(page.url()).toContain(`/projects/${project.id}`);
});

test("after a reload, the browser's Back returns to the previous screen", async () => {
    const user = await createAdmin(appBackend);
    const project = await createProject(user, { name: 'Loft' });
    await createPhoto(user, project);
    const page = await openDevice({ deviceClass: 'web', user });
    await clickButton(page, 'Loft');
    await clickButton(page, 'Photo 1');
    await page.waitForURL(/viewer/);
    await page.reload();
    await page.getByRole('button', { name: 'Open in Studio' }).waitFor();

    await page.goBack();

    await page.getByRole('tab', { name: 'Versions' }).click();
    await page.getByText('No versions yet').waitFor();
    expect(page.url()).toContain(`/projects/${project.id}`);
});

test('a link opened while signed out leads to its screen after sign-in', async () => {
    const user = await createAdmin(appBackend);
    const project = await createProject(user, { name: 'Loft' });
    const page = await openDevice({ deviceClass: 'web' });
    await page.goto(getAppUrl(`/projects/${project.id}`));

    await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
    await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
    await clickButton(page, 'Sign in');

    await page.getByRole('heading', { name: 'Loft' }).waitFor();
    expect(page.url()).toContain(`/projects/${project.id}`);
});

test('the control that has keyboard focus shows an outline', async () => {
    const page = await openDevice({ deviceClass: 'web' });
    await page.getByLabel('Password', { exact: true }).focus();

    await page.keyboard.press('Tab');

    const outline = await page.locator(':focus').evaluate((element) => getComputedStyle(element).outline);
    expect(outline).toMatch(/solid 2px/);
});
