import { screen, waitFor } from '@testing-library/react-native';

import { DomainError } from '@/domain/errors/DomainError';
import { findRecord, listRecords } from '@/functions/src/database/readRecords';

import { appBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createPickedPhoto } from '../support/fixtures/images';
import { createPhoto, createProject, createVersion } from '../support/fixtures/projects';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp } from '../support/native/renderApp';

let owner;
let project;

beforeEach(async () => {
    owner = await createAdmin(appBackend, { name: 'Maya Ruiz' });
    project = await createProject(owner);
});

const openProject = async (options = {}) => {
    const device = await createTestDevice({ deviceClass: 'tablet', user: owner, ...options });
    renderApp(device, `/projects/${project.id}`);
    return device;
};

test("a teammate's project names its owner and has no options", async () => {
    await openProject({ user: await createTeammate(owner) });

    expect(await screen.findByText(/Maya Ruiz's project/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Project options' })).toBeNull();
});

test('Retry imports only the photo whose upload failed', async () => {
    const photos = await Promise.all(['a.jpg', 'b.jpg'].map(createPickedPhoto));
    const { mediaStore } = await openProject({ photoImporter: { pickPhotos: async () => photos } });
    jest.spyOn(mediaStore, 'put').mockRejectedValueOnce(new DomainError('unreachable', 'connection dropped'));
    await press('Add photo');
    await screen.findByText('1 file not added');

    await press('Retry');

    await screen.findByText('2 photos added');
    expect(photos.map(({ prepare }) => prepare.mock.calls.length)).toEqual([2, 1]);
});

test("deleting counts a teammate's items, and returns to the list", async () => {
    await createPhoto(owner, project);
    await createPhoto(await createTeammate(owner), project);
    await openProject();
    await press('Project options');
    await press('Delete project');
    expect(await screen.findByText(/Teammates added 1 of its 2 items/)).toBeOnTheScreen();

    await press('Delete');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
    expect(await findRecord(appBackend, 'projects', project.id)).toBeNull();
});

test('"Archive instead" keeps the project', async () => {
    await openProject();
    await press('Project options');
    await press('Delete project');

    await press('Archive instead');

    await screen.findByText('Project archived');
    expect(await findRecord(appBackend, 'projects', project.id)).toMatchObject({ status: 'archived' });
});

test('deleting a video returns to the Videos tab without it', async () => {
    await createPhoto(owner, project, { kind: 'video', durationSeconds: 5 });
    renderApp(await createTestDevice({ deviceClass: 'tablet', user: owner }), `/projects/${project.id}?tab=videos`);
    await press('Video 1');

    await press('Delete video');
    await press('Delete');

    expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
});

test('restoring opens the new version', async () => {
    const photo = await createPhoto(owner, project);
    await createVersion(owner, photo);
    await createVersion(owner, photo);
    await openProject();
    await press('Versions', 'tab');
    await press('Version 1');

    await press('Restore as new version');

    expect(await screen.findByText('Restored from version 1')).toBeOnTheScreen();
    expect(await listRecords(appBackend, 'versions', { projectId: project.id })).toHaveLength(3);
});

test('a phone shares a before and after image', async () => {
    await createVersion(owner, await createPhoto(owner, project));
    const { fileExporter } = await openProject({ deviceClass: 'phone' });
    await press('Versions', 'tab');
    await press('Version 1');
    await press('Share');

    await press('Before and after');

    await waitFor(() =>
        expect(fileExporter.shareFile).toHaveBeenCalledWith({
            fileName: 'Version 1 before and after - Loft.jpg',
            contentType: 'image/jpeg',
            uri: expect.stringContaining('/comparisons/1-source.jpg'),
        }),
    );
});
