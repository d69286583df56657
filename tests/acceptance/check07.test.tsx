import { screen } from '@testing-library/react-native';

import { appBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { createProject } from '../support/fixtures/projects';
import { createScanningPhone } from '../support/native/createScanningPhone';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp } from '../support/native/renderApp';

test('check 7: a scan made in airplane mode is Pending, syncs on Retry and shows on a tablet without a sensor', async () => {
    const user = await createAdmin(appBackend);
    const project = await createProject(user, { name: 'Loft' });
    const phone = await createScanningPhone(user);
    renderApp(phone);
    await press('Loft');

    phone.connectivity.setConnected(false);
    await press('Scan');
    await press('Start scanning');
    await press('Save');
    expect(await screen.findByText('Pending')).toBeOnTheScreen();

    phone.connectivity.setConnected(true);
    await screen.findByText(/^Ready to upload/);
    await press('Retry');
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    screen.unmount();

    renderApp(await createTestDevice({ deviceClass: 'tablet', user }), `/projects/${project.id}?tab=scans`);
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    expect(screen.getByText('24.8 m² · Today')).toBeOnTheScreen();
});
