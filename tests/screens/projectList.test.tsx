import { screen } from '@testing-library/react-native';

import { appBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { createProject } from '../support/fixtures/projects';
import { createTestDevice } from '../support/native/createTestDevice';
import { renderApp } from '../support/native/renderApp';

test('points to Archived when every project is there', async () => {
    const admin = await createAdmin(appBackend);
    await createProject(admin, { status: 'archived' });

    renderApp(await createTestDevice({ deviceClass: 'phone', user: admin }));

    expect(await screen.findByText('No active projects')).toBeOnTheScreen();
});
