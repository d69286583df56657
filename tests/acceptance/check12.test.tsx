import { screen } from '@testing-library/react-native';

import { appBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp } from '../support/native/renderApp';

test('check 12: buying a credit pack in the sandbox raises the balance by the pack amount', async () => {
    const user = await createAdmin(appBackend, { creditBalance: 3 });
    renderApp(await createTestDevice({ deviceClass: 'phone', user }), '/account/credits');
    expect(await screen.findByRole('heading', { name: '3 credits' })).toBeOnTheScreen();

    await press('Buy 20 credits for $9.99');

    expect(await screen.findByRole('heading', { name: '23 credits' })).toBeOnTheScreen();
    expect(await screen.findByText('20 credits added')).toBeOnTheScreen();
    expect(await screen.findByText('+20')).toBeOnTheScreen();
});
