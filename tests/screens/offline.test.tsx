import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { setNetworkEnabled } from '@/api/actions/setNetworkEnabled';
import { getQueryFile } from '@/api/live/queryFile';
import { getActivityQuery } from '@/api/queries/activityQueries';
import { getCatalogQuery } from '@/api/queries/catalogQueries';
import { getMoodboardsQuery } from '@/api/queries/moodboardQueries';
import { getProjectQuery, getProjectsQuery } from '@/api/queries/projectQueries';
import { createRecord } from '@/api/writeRecords';
import { SIGNED_IN_USER_PATH } from '@/domain/devicePaths';
import { pickStoredImage } from '@/domain/records/storedImage';
import { listRecords } from '@/functions/src/database/readRecords';

import { appBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createMoodboard } from '../support/fixtures/moodboards';
import { createPhoto, createProject } from '../support/fixtures/projects';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';
import { listImageSources, restartOffline, waitForQueryFile } from '../support/native/restartOffline';
import { startSilentServer } from '../support/startSilentServer';
import { waitUntil } from '../support/waitUntil';

/** Starts the app online with one project, and resolves once its list is on the device. */
const startWithProject = async (deviceClass = 'phone') => {
    const user = await createAdmin(appBackend);
    const project = await createProject(user, { name: 'Loft' });
    const device = await createTestDevice({ deviceClass, user });
    renderApp(device);
    await screen.findByText('Loft');
    return { user, project, device };
};

const updateProject = ({ id }, changes) => appBackend.firestore.doc(`projects/${id}`).update(changes);
const listProjectNames = async ({ workspaceId }) =>
    (await listRecords(appBackend, 'projects', { workspaceId })).map(({ name }) => name).sort();

test('lists stay live when the device changes from one network to another', async () => {
    const { project, device } = await startWithProject();

    device.connectivity.setConnected(true);
    await updateProject(project, { name: 'Attic' });
    await press('Attic');

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
    await updateProject(project, { name: 'Cellar' });
    expect(await screen.findByRole('heading', { name: 'Cellar' })).toBeOnTheScreen();
});

describe('a restart in airplane mode', () => {
    test('shows cached projects under the offline banner', async () => {
        const { user, device } = await startWithProject();

        await restartOffline(device, user);

        expect(await screen.findByText('Loft')).toBeOnTheScreen();
        expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    });

    test('says "Needs internet" without a cache, and loads when the connection returns', async () => {
        const { user, device } = await startWithProject();
        for (const path of device.deviceStorage.files.keys()) {
            if (path !== SIGNED_IN_USER_PATH) device.deviceStorage.files.delete(path);
        }

        const restartedDevice = await restartOffline(device, user);
        await screen.findByText('Needs internet');
        restartedDevice.connectivity.setConnected(true);

        expect(await screen.findByText('Loft')).toBeOnTheScreen();
    });

    test('shows tabs that were never opened', async () => {
        const user = await createAdmin(appBackend);
        await createMoodboard(user, { title: 'Warm minimal' });
        const device = await createTestDevice({ deviceClass: 'phone', user });
        renderApp(device);
        const { workspaceId } = user;
        for (const query of [getMoodboardsQuery(workspaceId), getActivityQuery(workspaceId), getCatalogQuery()]) {
            await waitForQueryFile(device, user, query);
        }

        await restartOffline(device, user, '/moodboards');

        expect(await screen.findByText('Warm minimal')).toBeOnTheScreen();
    });

    test('opens a detail that was only seen in a list', async () => {
        const user = await createAdmin(appBackend);
        const moodboard = await createMoodboard(user, { title: 'Warm minimal' });
        const device = await createTestDevice({ deviceClass: 'phone', user });
        renderApp(device, '/moodboards');
        await screen.findByText('Warm minimal');

        await restartOffline(device, user, `/moodboards/${moodboard.id}`);

        expect(await screen.findByText('Nothing on this board yet')).toBeOnTheScreen();
    });

    test('prefers a newer record from a list to an older detail file', async () => {
        const { user, project, device } = await startWithProject();
        await press('Loft');
        await waitForQueryFile(device, user, getProjectQuery({ ...user, projectId: project.id }));
        screen.unmount();
        await updateProject(project, { name: 'Penthouse' });
        renderApp(device);
        await screen.findByText('Penthouse');

        await restartOffline(device, user, `/projects/${project.id}`);

        await screen.findByRole('button', { name: 'Share project' });
        expect(await screen.findByText('Penthouse')).toBeOnTheScreen();
    });
});

test('shows the cache at once on a connection that never answers, and then the offline banner', async () => {
    const { user, device } = await startWithProject();
    screen.unmount();
    const server = await startSilentServer();
    const { deviceClass, deviceStorage } = device;
    const ports = { firestore: server.port, functions: server.port };

    renderApp(await createTestDevice({ deviceClass, deviceStorage, user, ports }));

    try {
        await screen.findByText('Loft');
        expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
        expect(server.getConnectionCount()).toBeGreaterThan(0);
    } finally {
        server.stop();
    }
});

test.each([
    ['is cut short', (text) => text.slice(0, text.length / 2)],
    ['has another format version', (text) => text.replace(/"formatVersion":\d+/, '"formatVersion":0')],
    ['has an invalid record', (text) => text.replace('"name":"Loft"', '"name":7')],
])('refetches a cache file that %s', async (_description, damageText) => {
    const { user, device } = await startWithProject();
    screen.unmount();
    const file = getQueryFile(user.userId, getProjectsQuery(user.workspaceId, 'active'));
    const damagedText = damageText(await device.deviceStorage.readText(file.path));
    await device.deviceStorage.writeText(file.path, damagedText);

    renderApp(device);

    expect(await screen.findByText('Loft')).toBeOnTheScreen();
    expect(await device.deviceStorage.readText(file.path)).not.toBe(damagedText);
});

describe('an image that failed', () => {
    const createProjectWithCover = async (user) => {
        const project = await createProject(user, { name: 'Loft' });
        await updateProject(project, { cover: pickStoredImage(await createPhoto(user, project)) });
    };
    const waitForCover = () => waitUntil(() => listImageSources().some((uri) => uri?.startsWith('http')));

    test('to be signed loads when the connection returns', async () => {
        const user = await createAdmin(appBackend);
        await createProjectWithCover(user);
        const device = await createTestDevice({ deviceClass: 'phone', user });
        renderApp(device);
        await waitForCover();
        const restartedDevice = await restartOffline(device, user);
        const getUrl = jest.spyOn(restartedDevice.mediaStore, 'getUrl');
        await waitFor(() => expect(getUrl.mock.calls.length).toBeGreaterThan(1));

        restartedDevice.connectivity.setConnected(true);

        expect(await waitForCover()).toBe(true);
    });

    test('to download loads when the connection returns', async () => {
        const user = await createAdmin(appBackend);
        await createProjectWithCover(user);
        const device = await createTestDevice({ deviceClass: 'phone', user });
        renderApp(device);
        await waitForCover();
        device.connectivity.setConnected(false);
        await screen.findByText(/You're offline/);
        fireEvent(screen.UNSAFE_getByType(Image), 'error', { error: 'connection lost' });
        await waitUntil(() => listImageSources().every((uri) => uri === undefined));

        device.connectivity.setConnected(true);

        expect(await waitForCover()).toBe(true);
    });
});

describe('a direct write', () => {
    test('that the rules refuse shows a toast and reloads the record', async () => {
        const { user, project, device } = await startWithProject('tablet');
        await press('Loft');
        await press('Project options');
        await updateProject(project, { ownerId: (await createTeammate(user)).userId });
        const filePath = getQueryFile(user.userId, getProjectQuery({ ...user, projectId: project.id })).path;

        await press('Archive');

        expect(await screen.findByText("You don't have permission to do that.")).toBeOnTheScreen();
        await waitFor(() => expect(screen.queryAllByText('Archived').length).toBe(0));
        expect(await device.deviceStorage.readText(filePath)).toContain('"status":"active"');
    });

    test('that is cut mid-way shows "Saving…" until it is stored once', async () => {
        const { user, device } = await startWithProject('tablet');
        await press('New project');
        await typeInto('Project name', 'Villa');
        // The connection drops, and the device has not noticed yet.
        await setNetworkEnabled(device, false);
        await press('Create');
        await press('Close');

        await screen.findByRole('button', { name: 'Villa' });
        expect(screen.getAllByText('Saving…')).not.toEqual([]);
        expect(await listProjectNames(user)).toEqual(['Loft']);

        await setNetworkEnabled(device, true);
        await waitFor(() => expect(screen.queryAllByText('Saving…').length).toBe(0));
        expect(await listProjectNames(user)).toEqual(['Loft', 'Villa']);
    });

    test('that Firestore sends again after a lost reply succeeds', async () => {
        const user = await createAdmin(appBackend);
        const device = await createTestDevice({ deviceClass: 'tablet', user });
        const { workspaceId, userId: ownerId } = user;
        const project = { id: randomUUID(), workspaceId, ownerId, name: 'Villa', status: 'active', clientId: null };
        await createRecord(device, 'projects', project);

        await createRecord(device, 'projects', project);

        expect(await listProjectNames(user)).toEqual(['Villa']);
    });
});
