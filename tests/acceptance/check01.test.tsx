import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';

test('check 1: a new account on a tablet sees the empty state, creates "Loft" and finds it in the list', async () => {
    renderApp(await createTestDevice({ deviceClass: 'tablet' }), '/create-account');
    await typeInto('Name', 'Maya Ruiz');
    await typeInto('Email', `maya-${process.pid}-${Date.now()}@example.com`);
    await typeInto('Password', 'a-long-password');
    await press('Create account');
    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();

    await press('New project');
    await typeInto('Project name', 'Loft');
    await press('Create');

    expect(await screen.findByRole('button', { name: 'Loft' })).toBeOnTheScreen();
    expect(screen.queryByText('No projects yet')).toBeNull();
});
