import { screen } from '@testing-library/react-native';

import { appBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { saveScanAs } from '../support/fixtures/capture';
import { createProject } from '../support/fixtures/projects';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp } from '../support/native/renderApp';

test('check 8: a device without the sensor has no Scan button, and opens a saved scan with its measurements', async () => {
    const user = await createAdmin(appBackend);
    const project = await createProject(user);
    await saveScanAs(user, project, { name: 'Mezzanine' });
    renderApp(await createTestDevice({ deviceClass: 'phone', user }), `/projects/${project.id}?tab=scans`);

    expect(await screen.findByText('Capture needs a depth sensor')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Scan' })).toBeNull();

    await press('Mezzanine');
    expect(await screen.findAllByText('24.8 m²')).not.toHaveLength(0);
    expect(await screen.findAllByText('5.40 m')).not.toHaveLength(0);
});
