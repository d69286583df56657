import { screen } from '@testing-library/react-native';

import { setNetworkEnabled } from '@/api/actions/setNetworkEnabled';
import { resendWrites, sendWrite } from '@/api/unconfirmedWrites/sendWrites';
import { listWriteFiles } from '@/api/unconfirmedWrites/unconfirmedWriteFiles';
import { ERROR_MESSAGES } from '@/domain/errors/errorMessages';
import { getRecord, listRecords } from '@/functions/src/database/readRecords';

import { appBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createOpportunity } from '../support/fixtures/clients';
import { createProject } from '../support/fixtures/projects';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';
import { restartOffline } from '../support/native/restartOffline';
import { runOperationAs } from '../support/runOperationAs';
import { waitUntil } from '../support/waitUntil';

const SAVED_TEXT = 'Your changes from last time are saved';

let user;
let device;

beforeEach(async () => {
    user = await createAdmin(appBackend);
    device = await createTestDevice({ deviceClass: 'tablet', user });
});

/** The connection drops, and the device has not noticed yet. */
const interruptConnection = () => setNetworkEnabled(device, false);

const countWriteFiles = async () => (await listWriteFiles(device.deviceStorage, user.userId)).length;
const waitForWriteFiles = (count) => waitUntil(async () => (await countWriteFiles()) === count);
const listProjects = () => listRecords(appBackend, 'projects', { workspaceId: user.workspaceId });

/** A new run on the same files. The earlier run's Firestore stays disconnected, so its queue is never sent. */
const createNextRun = (options = {}) =>
    createTestDevice({ deviceClass: 'tablet', deviceStorage: device.deviceStorage, user, ...options });

const restartOnline = async () => {
    screen.unmount();
    renderApp(await createNextRun());
};

const createProjectWithInterruption = async () => {
    renderApp(device);
    await screen.findByText('No projects yet');
    await press('New project');
    await typeInto('Project name', 'Villa');
    await interruptConnection();
    await press('Create');
    await waitForWriteFiles(1);
};

/** Leaves one unanswered rename of `project` for each of `names`. */
const renameWithInterruption = async ({ id }, names) => {
    await interruptConnection();
    for (const name of names) {
        void sendWrite(device, user.userId, { kind: 'update', collectionName: 'projects', fields: { id, name } });
    }
    await waitForWriteFiles(names.length);
};

describe('after the app closed on "Saving…"', () => {
    test('a new project is stored at the next start', async () => {
        await createProjectWithInterruption();

        await restartOnline();

        await screen.findByText(SAVED_TEXT);
        expect(await listProjects()).toMatchObject([{ name: 'Villa' }]);
    });

    test('a new project shows "Saving…" again at an offline start, until it is stored', async () => {
        await createProjectWithInterruption();
        const offlineDevice = await restartOffline(device, user);
        await screen.findByRole('button', { name: /^Villa/ });
        await screen.findByText(/Saving…/);

        offlineDevice.connectivity.setConnected(true);

        await screen.findByText(SAVED_TEXT);
        expect(await listProjects()).toMatchObject([{ name: 'Villa' }]);
    });

    test('a project whose reply was lost is stored once', async () => {
        await createProjectWithInterruption();
        const filesAtExit = new Map(device.deviceStorage.files);
        await setNetworkEnabled(device, true);
        await waitForWriteFiles(0);
        filesAtExit.forEach((bytes, path) => device.deviceStorage.files.set(path, bytes));

        await restartOnline();

        await screen.findByText(SAVED_TEXT);
        expect(await listProjects()).toHaveLength(1);
    });

    test('a change of the profile is stored', async () => {
        renderApp(device, '/account');
        await screen.findByRole('radio', { name: 'Imperial' });
        await interruptConnection();
        await press('Imperial', 'radio');
        await waitForWriteFiles(1);

        await restartOnline();

        await screen.findByText(SAVED_TEXT);
        expect((await getRecord(appBackend, 'users', user.userId)).unitSystem).toBe('imperial');
    });

    test('a project that was started from an opportunity is linked to it', async () => {
        const opportunity = await createOpportunity(user, { title: 'Guest wing', stage: 'won' });
        renderApp(device, '/clients');
        await press(/^Guest wing/);
        await press('Start project');
        await interruptConnection();
        await press('Create');
        await waitForWriteFiles(2);

        await restartOnline();

        await screen.findByText(SAVED_TEXT);
        const { projectId } = await getRecord(appBackend, 'opportunities', opportunity.id);
        expect(await listProjects()).toMatchObject([{ id: projectId }]);
    });

    test('a change to a project that was deleted meanwhile is reported and dropped', async () => {
        const project = await createProject(user);
        await renameWithInterruption(project, ['Villa']);
        await runOperationAs(user, 'deleteProject', { projectId: project.id });

        renderApp(await createNextRun());

        await screen.findByText(ERROR_MESSAGES.earlier_write_refused);
        expect(await countWriteFiles()).toBe(0);
    });

    test('several changes are stored in their order', async () => {
        await renameWithInterruption(await createProject(user), [
            'First',
            'Second',
            'Third',
            'Fourth',
            'Fifth',
            'Last',
        ]);

        await resendWrites(await createNextRun(), user.userId);

        expect(await listProjects()).toMatchObject([{ name: 'Last' }]);
    });

    test('a change stays on the device when the sign-in has ended', async () => {
        await renameWithInterruption(await createProject(user), ['Villa']);

        await resendWrites(await createNextRun({ user: null }), user.userId);

        expect(await countWriteFiles()).toBe(1);
    });

    test('a change is not sent when another user signs in on the device', async () => {
        await renameWithInterruption(await createProject(user, { name: 'Loft' }), ['Villa']);
        const teammate = await createTeammate(user, { role: 'admin' });

        renderApp(await createNextRun({ user: teammate }));

        await screen.findByRole('button', { name: /^Loft/ });
        expect(await countWriteFiles()).toBe(1);
    });
});

test('a confirmed write is not sent again', async () => {
    const { id } = await createProject(user);

    await sendWrite(device, user.userId, { kind: 'update', collectionName: 'projects', fields: { id, name: 'Villa' } });

    expect(await resendWrites(device, user.userId)).toBe(0);
});

test('a full disk does not stop a save', async () => {
    const { id } = await createProject(user);
    device.deviceStorage.writeText = () => Promise.reject(new Error('no space left on device'));

    await sendWrite(device, user.userId, { kind: 'update', collectionName: 'projects', fields: { id, name: 'Villa' } });

    expect(await listProjects()).toMatchObject([{ name: 'Villa' }]);
});

test('a save succeeds although its file cannot be removed', async () => {
    const { id } = await createProject(user);
    device.deviceStorage.remove = () => Promise.reject(new Error('storage is unavailable'));

    const write = { kind: 'update', collectionName: 'projects', fields: { id, name: 'Villa' } } as const;

    await expect(sendWrite(device, user.userId, write)).resolves.toBeUndefined();
});
