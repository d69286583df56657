import { screen } from '@testing-library/react-native';

import { appBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { createProject } from '../support/fixtures/projects';
import { createTestDevice } from '../support/native/createTestDevice';
import { renderApp } from '../support/native/renderApp';

test('shows cached projects under the offline banner after a restart in airplane mode', async () => {
    const user = await createAdmin(appBackend);
    await createProject(user, { name: 'Loft' });
    const phone = await createTestDevice({ deviceClass: 'phone', user });
    renderApp(phone);
    await screen.findByText('Loft');
    screen.unmount();

    phone.connectivity.setConnected(false);
    renderApp(phone);

    expect(await screen.findByText('Loft')).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});
