import { appBackend } from '../../support/backends';
import { clickButton } from '../../support/browser/devices';
import { createAdmin } from '../../support/fixtures/accounts';
import { saveScanAs } from '../../support/fixtures/capture';
import { createProject } from '../../support/fixtures/projects';
import { runOperationAs } from '../../support/runOperationAs';
import { DEVICES } from '../scene';

const LONG_NAME = '🛋️ <b>Salon</b> غرفة المعيشة الكبيرة and the dining room beyond it, up to the garden doors '
    .repeat(2)
    .slice(0, 120);

const createSurveyor = async () => {
    const user = await createAdmin(appBackend, { name: 'Maya Ruiz' });
    await createProject(user, { name: 'Harbor View Apartment' });
    return { ...user, project: await createProject(user, { name: 'Canal Street Loft' }) };
};

const getScansPath = ({ project }) => `/projects/${project.id}?tab=scans`;

const captureRoom = async (page) => {
    await clickButton(page, 'Scan');
    await clickButton(page, 'Start scanning');
};

const createScene = (name, run, query = '') => ({ name, sizes: DEVICES, createUser: createSurveyor, query, run });

export const scenes = [
    createScene('capture-offline', async ({ page, user, deviceClass, capture, goTo }) => {
        await goTo(getScansPath(user));
        await page.getByText('No scans yet').waitFor();
        await capture('empty');
        await saveScanAs(user, user.project, { name: 'Mezzanine' });
        await page.getByText('Synced').waitFor();
        await clickButton(page, 'Scan');
        await capture('guide');
        await clickButton(page, 'Start scanning');
        await capture('review');
        await clickButton(page, 'Discard');
        await capture('discard');
        await clickButton(page, 'Keep it');
        await page.context().setOffline(true);
        await clickButton(page, 'Save');
        await capture('pending');
        await page.context().setOffline(false);
        await goTo('/');
        await page.getByText('1 scan waiting to upload').waitFor();
        await capture('notice');
        await goTo('/more');
        await clickButton(page, 'Sign out');
        await capture('sign-out');
        await goTo('/account/delete');
        await capture('delete-account');
        if (deviceClass === 'phone') return;
        await goTo(getScansPath(user));
        await clickButton(page, 'Project options');
        await clickButton(page, 'Delete project');
        await capture('delete-project');
    }),
    createScene('capture-upload', async ({ page, user, capture, goTo }) => {
        await goTo(getScansPath(user));
        await captureRoom(page);
        await clickButton(page, 'Rename');
        await page.getByRole('textbox', { name: 'Scan name' }).fill(LONG_NAME);
        await capture('name');
        await clickButton(page, 'Done');

        await page.route('**/runOperation', async (route) => {
            if (!route.request().postData()?.includes('"saveScan"')) return route.continue();
            await capture('progress');
            await route.abort();
        });
        await clickButton(page, 'Save');
        await page.getByText('Pending', { exact: true }).waitFor();
        await page.unroute('**/runOperation');
        await capture('failed');

        await captureRoom(page);
        await page.getByRole('button', { name: 'Save', exact: true }).waitFor();
        await runOperationAs(user, 'deleteProject', { projectId: user.project.id });
        await goTo('/pending-scans');
        await clickButton(page, 'Retry');
        await page.getByText(/This project has been deleted. This scan/).waitFor();
        await capture('project-deleted');
        await clickButton(page, LONG_NAME.trim());
        await capture('pending-scan');
        await clickButton(page, 'Move');
        await capture('move');
    }),
    createScene(
        'capture-camera',
        async ({ page, user, capture, goTo }) => {
            await goTo(getScansPath(user));
            await captureRoom(page);
            await capture('denied');
        },
        'camera=denied',
    ),
    createScene(
        'capture-damaged',
        async ({ page, user, capture, goTo }) => {
            await goTo(getScansPath(user));
            await captureRoom(page);
            await capture('review');
            await clickButton(page, 'Export original files');
            await capture('export');
            await goTo('/pending-scans');
            await page.getByText("Can't be read", { exact: true }).waitFor();
            await capture('list');
        },
        'capture=damaged',
    ),
    createScene(
        'capture-no-sensor',
        async ({ page, user, capture, goTo }) => {
            await goTo(getScansPath(user));
            await page.getByText('No scans yet').waitFor();
            await capture('tab');
            await goTo(`/projects/${user.project.id}/scan`);
            await capture('link');
            await goTo('/pending-scans');
            await capture('nothing-pending');
        },
        'sensor=0',
    ),
];
