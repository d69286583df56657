import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { screen } from '@testing-library/react-native';

import { setNetworkEnabled } from '@/api/actions/setNetworkEnabled';
import { readDeviceFile } from '@/api/deviceFiles';
import { resendWrites } from '@/api/unconfirmedWrites/resendWrites';
import { sendWrite } from '@/api/unconfirmedWrites/sendWrite';
import { listWriteFiles } from '@/api/unconfirmedWrites/unconfirmedWriteFiles';
import { updateRecord } from '@/api/writeRecords';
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
const QUESTION_TITLE = 'Save your earlier edit?';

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

        await resendWrites(await createNextRun(), user.userId, jest.fn());

        expect(await listProjects()).toMatchObject([{ name: 'Last' }]);
    });

    test('a change to a new project is stored after it', async () => {
        await createProjectWithInterruption();
        const [file] = await listWriteFiles(device.deviceStorage, user.userId);
        const fields = { id: (await readDeviceFile(device.deviceStorage, file)).fields.id, name: 'Attic' };
        void sendWrite(device, user.userId, { kind: 'update', collectionName: 'projects', fields });
        await waitForWriteFiles(2);

        await restartOnline();

        await screen.findByText(SAVED_TEXT);
        expect(await listProjects()).toMatchObject([{ name: 'Attic' }]);
    });

    test('a change stays on the device when the sign-in has ended', async () => {
        await renameWithInterruption(await createProject(user), ['Villa']);

        await resendWrites(await createNextRun({ user: null }), user.userId, jest.fn());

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

describe('an unconfirmed edit of a project that has changed since', () => {
    /** Renames the project to "Villa" without an answer, and then to `laterName` on another device. */
    const renameOnBothDevices = async (laterName = 'Attic') => {
        const { id } = await createProject(user, { name: 'Loft' });
        await renameWithInterruption({ id }, ['Villa']);
        await updateRecord(await createTestDevice({ deviceClass: 'tablet', user }), 'projects', {
            id,
            name: laterName,
        });
    };

    const restartUntilQuestion = async () => {
        await renameOnBothDevices();
        renderApp(await createNextRun());
        await screen.findByText(QUESTION_TITLE);
    };

    test('is not sent before the user answers', async () => {
        await restartUntilQuestion();

        expect(screen.getByText(/Attic.* has changed since/)).toBeOnTheScreen();
        expect(await listProjects()).toMatchObject([{ name: 'Attic' }]);
    });

    test('is stored when the user saves it', async () => {
        await restartUntilQuestion();

        await press('Save edit');

        await screen.findByText(SAVED_TEXT);
        expect(await listProjects()).toMatchObject([{ name: 'Villa' }]);
    });

    test('is removed when the user discards it', async () => {
        await restartUntilQuestion();

        await press('Discard edit');

        await waitForWriteFiles(0);
        expect(await listProjects()).toMatchObject([{ name: 'Attic' }]);
    });

    test('is offered again at the next start when the user closes the question', async () => {
        await restartUntilQuestion();
        screen.UNSAFE_getByType(TrueSheet).props.onDidDismiss();
        await waitUntil(() => screen.queryByText(QUESTION_TITLE) === null);

        await restartOnline();

        expect(await screen.findByText(QUESTION_TITLE)).toBeOnTheScreen();
    });

    test('needs no question when the project already has its values', async () => {
        await renameOnBothDevices('Villa');

        renderApp(await createNextRun());

        expect(await screen.findByText(SAVED_TEXT)).toBeOnTheScreen();
    });

    test('is asked about when the connection returns after an offline start', async () => {
        renderApp(device);
        await screen.findByText('No projects yet');
        await renameOnBothDevices();
        const offlineDevice = await restartOffline(device, user);
        await screen.findByText(/You're offline/);

        offlineDevice.connectivity.setConnected(true);

        expect(await screen.findByText(QUESTION_TITLE)).toBeOnTheScreen();
    });
});

test('a confirmed write is not sent again', async () => {
    const { id } = await createProject(user);

    await sendWrite(device, user.userId, { kind: 'update', collectionName: 'projects', fields: { id, name: 'Villa' } });

    expect(await resendWrites(device, user.userId, jest.fn())).toBe(0);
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
