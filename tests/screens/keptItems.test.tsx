import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getKeptMediaDirectory, getKeptMediaPath } from '@/domain/devicePaths';
import { getRecord } from '@/functions/src/database/readRecords';

import { appBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { saveScanAs } from '../support/fixtures/capture';
import { createFilledMoodboard, createMoodboard } from '../support/fixtures/moodboards';
import { importPhoto } from '../support/fixtures/photos';
import { createPhoto, createProject, createVersion } from '../support/fixtures/projects';
import { createSofa } from '../support/fixtures/sofas';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp } from '../support/native/renderApp';
import { listImageSources, restartOffline } from '../support/native/restartOffline';
import { runOperationAs } from '../support/runOperationAs';

const createSite = async () => {
    const user = await createAdmin(appBackend);
    const project = await createProject(user, { name: 'Loft' });
    const photo = await createPhoto(user, project);
    return { user, project, photo, phone: await createTestDevice({ deviceClass: 'phone', user }) };
};

const startDownload = async () => {
    await press('Keep on this device');
    await press('Download');
};

const keepOpenItem = async () => {
    await startDownload();
    await screen.findByText(/^Ready offline/);
    await press('Done');
};

const listKeptFiles = (device, user) => device.deviceStorage.listDirectory(getKeptMediaDirectory(user));

/** The memory storage hands out its files as data URIs. */
const expectImagesFromDevice = () =>
    waitFor(() => {
        expect(listImageSources()).not.toEqual([]);
        for (const uri of listImageSources()) expect(uri).toMatch(/^data:/);
    });

test('opens screens of a kept project that were never visited, after a cold start with no signal', async () => {
    const { user, project, photo, phone } = await createSite();
    const version = await createVersion(user, photo, { prompt: 'A linen sofa' });
    const { scanId } = await saveScanAs(user, project, { name: 'Kitchen' });
    const sofa = await createSofa(user, { projectId: project.id, name: 'Reading sofa' });
    renderApp(phone, `/projects/${project.id}`);
    await keepOpenItem();

    await restartOffline(phone, user, '/on-this-device');

    await press('Loft');
    await screen.findByRole('button', { name: 'Share project' });
    await expectImagesFromDevice();
    router.push(`/versions/${version.id}`);
    expect(await screen.findByText('A linen sofa')).toBeOnTheScreen();
    await expectImagesFromDevice();
    router.push(`/scans/${scanId}`);
    expect(await screen.findByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
    router.push(`/sofas/${sofa.id}`);
    expect(await screen.findByRole('heading', { name: 'Reading sofa' })).toBeOnTheScreen();
});

test('plays a video of a kept project from the device', async () => {
    const { user, project, phone } = await createSite();
    const video = await createPhoto(user, project, { kind: 'video', durationSeconds: 5 });
    renderApp(phone, `/projects/${project.id}`);
    await keepOpenItem();

    await restartOffline(phone, user, `/videos/${video.id}`);

    await waitFor(() => expect(screen.UNSAFE_queryByType('VideoView')).not.toBeNull());
});

test('presents a kept moodboard after a cold start with no signal', async () => {
    const { user, phone } = await createSite();
    const moodboard = await createFilledMoodboard(user);
    renderApp(phone, `/moodboards/${moodboard.id}`);
    await keepOpenItem();

    await restartOffline(phone, user, `/moodboards/${moodboard.id}`);
    await press('Present');

    expect(await screen.findByText('1 / 6')).toBeOnTheScreen();
    await expectImagesFromDevice();
});

test('resumes a failed download with only the missing file', async () => {
    const { user, project, photo, phone } = await createSite();
    const { saveFile } = phone.deviceStorage;
    const masterPath = getKeptMediaPath(user, photo.storageKey);
    phone.deviceStorage.saveFile = (path, uri) =>
        path === masterPath ? Promise.reject(new Error('connection lost')) : saveFile(path, uri);
    renderApp(phone, `/projects/${project.id}`);
    await startDownload();
    await screen.findByText('Download unfinished');

    phone.deviceStorage.saveFile = jest.fn(saveFile);
    await press('Retry');

    await screen.findByText(/^Ready offline/);
    expect(phone.deviceStorage.saveFile.mock.calls.map(([path]) => path)).toEqual([masterPath]);
});

test('continues an interrupted download when the connection returns after a restart', async () => {
    const { user, project, phone } = await createSite();
    phone.mediaStore.getUrl = () => Promise.reject(new Error('connection lost'));
    renderApp(phone, `/projects/${project.id}`);
    await startDownload();
    await screen.findByText('Download unfinished');
    const restartedPhone = await restartOffline(phone, user, '/on-this-device');
    await screen.findByText("Paused until you're online");

    restartedPhone.connectivity.setConnected(true);

    expect(await screen.findByText(/^Ready offline · [\d.]+ MB$/)).toBeOnTheScreen();
});

test('downloads a photo that is added to a kept project', async () => {
    const { user, project, phone } = await createSite();
    renderApp(phone, `/projects/${project.id}`);
    await keepOpenItem();
    await press('Back');

    const { assetId } = await importPhoto(user, project);

    const { storageKey } = await getRecord(appBackend, 'assets', assetId);
    await waitFor(() => expect(phone.deviceStorage.files.has(getKeptMediaPath(user, storageKey))).toBe(true));
});

test('drops a kept project that is deleted, with its files', async () => {
    const { user, project, phone } = await createSite();
    renderApp(phone, `/projects/${project.id}`);
    await keepOpenItem();
    router.push('/on-this-device');

    await runOperationAs(user, 'deleteProject', { projectId: project.id });

    await screen.findByText('Nothing kept yet');
    await waitFor(async () => expect(await listKeptFiles(phone, user)).toEqual([]));
});

test('removing an item leaves the files that another kept item needs', async () => {
    const { user, project, photo, phone } = await createSite();
    const item = { id: 'item', type: 'image', label: '', ref: null, palette: [], columnSpan: 1, rowSpan: 1 };
    const moodboard = await createMoodboard(user, { items: [{ ...item, image: photo }] });
    renderApp(phone, `/projects/${project.id}`);
    await keepOpenItem();
    router.push(`/moodboards/${moodboard.id}`);
    await keepOpenItem();
    router.push('/on-this-device');

    await press('Download options for Loft');
    await press('Remove');

    const hasFile = (storageKey) => phone.deviceStorage.files.has(getKeptMediaPath(user, storageKey));
    await waitFor(() => expect(hasFile(photo.storageKey)).toBe(false));
    expect([photo.thumbnailKey, photo.previewKey].map(hasFile)).toEqual([true, true]);
});

test('counts the kept items in More', async () => {
    const { project, phone } = await createSite();
    renderApp(phone, `/projects/${project.id}`);
    await keepOpenItem();

    router.push('/more');

    expect(await screen.findByText('1 project')).toBeOnTheScreen();
});
