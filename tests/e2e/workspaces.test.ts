import { appBackend } from '../support/backends';
import { clickButton, openDevice } from '../support/browser/devices';
import { addMembership, createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createProject } from '../support/fixtures/projects';
import { runOperationAs } from '../support/runOperationAs';
import { waitUntil } from '../support/waitUntil';

const createUserInTwoWorkspaces = async () => {
    const user = await createAdmin(appBackend, { workspaceName: 'Own studio' });
    const host = await createAdmin(appBackend, { workspaceName: 'Host studio' });
    await addMembership(user, { workspaceId: host.workspaceId, role: 'designer' });
    await Promise.all([createProject(user, { name: 'Own loft' }), createProject(host, { name: 'Host hotel' })]);
    return { user, host };
};

const switchToHostWorkspace = async (page) => {
    await page.getByRole('button', { name: /^Switch workspace/ }).click();
    await clickButton(page, 'Host studio');
    await page.getByRole('button', { name: 'Host hotel', exact: true }).waitFor();
};

const countDeviceFiles = (page, pathPart) =>
    page.evaluate(async (text) => {
        const getResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await getResult(indexedDB.open('lintel-files'));
        const paths = await getResult(database.transaction('files').objectStore('files').getAllKeys());
        return paths.filter((path) => path.includes(text)).length;
    }, pathPart);

const getPathname = (page) => new URL(page.url()).pathname;

test('switching lands on Projects with nothing of the previous workspace', async () => {
    const { user } = await createUserInTwoWorkspaces();
    const page = await openDevice({ deviceClass: 'tablet', user });
    await page.getByRole('searchbox').fill('Own loft');
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: /created the project Own loft/ }).waitFor();

    await switchToHostWorkspace(page);

    expect(getPathname(page)).toBe('/');
    expect(await page.content()).not.toMatch(/Own loft|Own studio/);
});

test("a removed member's open app closes its sheet, leaves the workspace and drops its cache", async () => {
    const { user, host } = await createUserInTwoWorkspaces();
    const page = await openDevice({ deviceClass: 'tablet', user });
    await switchToHostWorkspace(page);
    await waitUntil(() => countDeviceFiles(page, host.workspaceId));
    await clickButton(page, 'New project');
    await page.getByRole('textbox', { name: 'Project name' }).fill('Unsaved');

    await runOperationAs(host, 'removeMember', { memberId: user.userId });

    await page.getByRole('button', { name: 'Own loft', exact: true }).click({ trial: true });
    expect(await page.content()).not.toMatch(/Host hotel|Project name/);
    await waitUntil(async () => (await countDeviceFiles(page, host.workspaceId)) === 0);
});

test('a member removed from their only workspace gets a new one, and can use it', async () => {
    const host = await createAdmin(appBackend);
    const user = await createTeammate(host, { name: 'Jun Sato' });
    const page = await openDevice({ deviceClass: 'tablet', user });
    await clickButton(page, 'Your account');
    await clickButton(page, 'Name');
    await page.getByRole('textbox', { name: 'Full name' }).waitFor();

    await runOperationAs(host, 'removeMember', { memberId: user.userId });

    await page.getByRole('button', { name: "Switch workspace, now Jun's studio" }).click({ trial: true });
    expect(getPathname(page)).toBe('/');
});
