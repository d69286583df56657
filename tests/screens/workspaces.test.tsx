import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { writeDeviceFile } from '@/api/deviceFiles';
import { saveRecords } from '@/dev/seed/seedContext';
import { SHOP_THE_LOOK_FLAG_ID } from '@/domain/records/featureFlag';

import { appBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createProject } from '../support/fixtures/projects';
import { buildActivityEvent, getCachedFlagFile } from '../support/fixtures/teams';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';
import { runOperationAs } from '../support/runOperationAs';

test('an admin sends an invitation code through the share sheet', async () => {
    const tablet = await createTestDevice({ deviceClass: 'tablet', user: await createAdmin(appBackend) });
    renderApp(tablet, '/workspaces');

    await press('Invite a teammate');
    await press('Create code');
    await press('Share code');

    const code = screen.getByText(/^\w{4}-\w{4}-\w{4}$/).props.children;
    expect(tablet.fileExporter.shareMessage).toHaveBeenCalledWith(expect.stringContaining(code));
});

test("an owner changes the workspace's currency", async () => {
    renderApp(await createTestDevice({ deviceClass: 'tablet', user: await createAdmin(appBackend) }), '/workspaces');

    await press('Currency');
    await typeInto('Currency code', 'chf');
    await press('Save');

    expect(await screen.findByText('CHF')).toBeOnTheScreen();
});

test("redeeming a code on a phone opens that workspace's projects", async () => {
    const [admin, guest] = await Promise.all([createAdmin(appBackend), createAdmin(appBackend)]);
    await createProject(admin, { name: 'Loft' });
    const { code } = await runOperationAs(admin, 'createInvitation', { id: randomUUID(), role: 'viewer' });
    renderApp(await createTestDevice({ deviceClass: 'phone', user: guest }), '/workspaces');

    await press('Join with a code');
    await typeInto('Invitation code', code.toLowerCase());
    await press('Join');

    expect(await screen.findByRole('button', { name: 'Loft' })).toBeOnTheScreen();
});

test('a member who is removed is told why the workspace has closed', async () => {
    const admin = await createAdmin(appBackend);
    const [teammate] = await Promise.all([createTeammate(admin), createProject(admin, { name: 'Loft' })]);
    renderApp(await createTestDevice({ deviceClass: 'phone', user: teammate }));
    await screen.findByText('Loft');

    await runOperationAs(admin, 'removeMember', { memberId: teammate.userId });

    expect(await screen.findByText("You're no longer a member of that workspace.")).toBeOnTheScreen();
});

test('leaving a workspace is not shown as an error', async () => {
    const teammate = await createTeammate(await createAdmin(appBackend));
    renderApp(await createTestDevice({ deviceClass: 'phone', user: teammate }), '/workspaces');

    await press('Leave workspace');
    await press('Leave');

    await screen.findByText("You're no longer a member of that workspace.");
    expect(screen.queryByRole('alert')).toBeNull();
});

test('Activity groups events under one heading per day', async () => {
    const admin = await createAdmin(appBackend);
    await saveRecords(appBackend, 'activityEvents', [
        buildActivityEvent(admin, { createdAt: Date.parse('2025-03-04T09:00') }),
        buildActivityEvent(admin, { createdAt: Date.parse('2025-03-03T17:00') }),
        buildActivityEvent(admin, { createdAt: Date.parse('2025-03-03T08:00') }),
    ]);

    renderApp(await createTestDevice({ deviceClass: 'phone', user: admin }), '/activity');

    expect(await screen.findAllByRole('button', { name: /created the project Loft/ })).toHaveLength(3);
    expect(screen.getAllByRole('heading', { name: /Mar 2025/ })).toHaveLength(2);
});

test('Activity loads events beyond its first page', async () => {
    const admin = await createAdmin(appBackend);
    const events = Array.from({ length: 25 }, (_, index) =>
        buildActivityEvent(admin, { targetName: `Loft ${index}`, createdAt: index }),
    );
    await saveRecords(appBackend, 'activityEvents', events);
    renderApp(await createTestDevice({ deviceClass: 'phone', user: admin }), '/activity');

    fireEvent.scroll(await screen.findByRole('button', { name: /Loft 24$/ }), {
        nativeEvent: {
            contentOffset: { x: 0, y: 400 },
            contentSize: { width: 400, height: 2400 },
            layoutMeasurement: { width: 400, height: 2000 },
        },
    });

    expect(await screen.findByRole('button', { name: /Loft 0$/ })).toBeOnTheScreen();
});

test('an event opens its target', async () => {
    const admin = await createAdmin(appBackend, { name: 'Maya' });
    await createProject(admin, { name: 'Loft' });
    renderApp(await createTestDevice({ deviceClass: 'phone', user: admin }), '/activity');

    await press('Maya created the project Loft');

    expect(await screen.findByRole('heading', { name: 'Loft' })).toBeOnTheScreen();
});

// All tests share the server's flag, so this one turns it on in an offline device's cache.
test('with shop the look on, a project links to its saved results', async () => {
    const admin = await createAdmin(appBackend);
    await createProject(admin, { name: 'Loft' });
    const phone = await createTestDevice({ deviceClass: 'phone', user: admin });
    renderApp(phone);
    await screen.findByText('Loft');
    screen.unmount();
    phone.connectivity.setConnected(false);
    const records = [{ id: SHOP_THE_LOOK_FLAG_ID, isEnabled: true }];
    await writeDeviceFile(phone.deviceStorage, getCachedFlagFile(admin), {
        records,
        isComplete: true,
        receivedAt: Date.now(),
    });
    renderApp(phone);

    await press('Loft');
    await press('Project options');
    await press('Shop the look');

    expect(await screen.findByRole('heading', { name: 'Saved looks' })).toBeOnTheScreen();
});
