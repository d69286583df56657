import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listRecords } from '@/functions/src/database/readRecords';

import { appBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createProject } from '../support/fixtures/projects';
import { createScan } from '../support/fixtures/scans';
import { createSofa } from '../support/fixtures/sofas';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';

let user;

beforeEach(async () => {
    user = await createAdmin(appBackend);
});

const openSofa = async (sofa, deviceClass = 'tablet') => {
    const device = await createTestDevice({ deviceClass, user });
    renderApp(device, `/sofas/${sofa.id}`);
    await screen.findByText('318 × 168 cm');
    return device;
};

const expectSofas = (expected) =>
    waitFor(async () => {
        const sofas = await listRecords(appBackend, 'sofaConfigs', { workspaceId: user.workspaceId });
        expect(sofas.sort((a, b) => a.createdAt - b.createdAt)).toMatchObject(expected);
    });

test('saves a new sofa to the project and stays on it', async () => {
    const project = await createProject(user);
    renderApp(await createTestDevice({ deviceClass: 'tablet', user }), `/projects/${project.id}/new-sofa`);

    await press('L-shape');
    await press('Save to project');
    await typeInto('Sofa name', 'Library corner');
    await press('Save');

    await expectSofas([{ name: 'Library corner', projectId: project.id, widthCm: 302, depthCm: 212 }]);
    expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
});

test('undo restores the layout', async () => {
    await openSofa(await createSofa(user));
    await press('Add Seat 75');
    await screen.findByText('393 × 168 cm');

    await press('Undo');

    expect(screen.getByText('318 × 168 cm')).toBeOnTheScreen();
});

test('saves the placement with the sofa', async () => {
    const scan = await createScan(user);
    await openSofa(await createSofa(user, { projectId: scan.projectId }));

    await press('In the room', 'radio');
    await press('Living room', 'radio');
    await screen.findByText('Fits Living room, 111 cm clear each side');
    await press('Move down');
    await press('Save to project');

    await expectSofas([{ placement: { scanId: scan.id, x: expect.closeTo(2.7), y: expect.closeTo(0.94) } }]);
});

test('a system back with unsaved changes asks first, and keeps them on refusal', async () => {
    await openSofa(await createSofa(user));
    await press('Straight');

    act(() => router.back());
    await press('Keep editing');

    expect(await screen.findByText('310 × 102 cm')).toBeOnTheScreen();
});

test("duplicates a teammate's sofa as the user's own", async () => {
    const teammate = await createTeammate(user);
    await openSofa(await createSofa(teammate));

    await press('Sofa options');
    await press('Duplicate');
    await press('Save');

    await expectSofas([{ ownerId: teammate.userId }, { ownerId: user.userId, name: 'Reading sofa copy' }]);
});

test('deleting a sofa with unsaved changes leaves its screen', async () => {
    await openSofa(await createSofa(user));
    await press('Straight');

    await press('Sofa options');
    await press('Delete');
    await press('Delete sofa');

    await expectSofas([]);
    expect(await screen.findByRole('button', { name: 'New project' })).toBeOnTheScreen();
});

test("a teammate's sofa names its owner and has no editing controls", async () => {
    await openSofa(await createSofa(await createTeammate(user, { name: 'Tomás Vidal' })));

    expect(await screen.findByText('Read-only. Owned by Tomás Vidal.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add|Save|Undo/ })).toBeNull();
});

test("a phone shows the user's own sofa read-only", async () => {
    await openSofa(await createSofa(user), 'phone');

    expect(screen.queryByRole('button', { name: /Add|Save|Undo|options/ })).toBeNull();
});

test('a sofa whose scan was deleted says so and still exports', async () => {
    const placement = { scanId: 'deleted-scan', story: 0, x: 1, y: 1, angleDeg: 0 };
    const { fileExporter } = await openSofa(await createSofa(user, { placement }), 'phone');
    await screen.findByText('The scan this sofa stood in was deleted.');

    await press('Export order sheet');

    await waitFor(() =>
        expect(fileExporter.sharePdf).toHaveBeenCalledWith(
            expect.objectContaining({ fileName: 'Reading sofa order sheet.pdf' }),
        ),
    );
});
