import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createFakePlatformSignIn } from '@/dev/services/createFakePlatformSignIn';
import { getRecord } from '@/functions/src/database/readRecords';
import { createCredentialSignIn } from '@/services/signIn/createCredentialSignIn';

import { appBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp } from '../support/native/renderApp';

const openSignIn = async (createSignIn) => {
    const device = await createTestDevice({ deviceClass: 'phone' });
    const { auth } = device.firebase;
    renderApp({ ...device, platformSignIn: createSignIn(auth) }, '/sign-in');
    return auth;
};

test("a new user gets a workspace and the provider's name for them", async () => {
    const auth = await openSignIn((auth) => createFakePlatformSignIn(auth, { email: `${randomUUID()}@example.com` }));

    await press('Apple');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
    expect(await getRecord(appBackend, 'users', auth.currentUser.uid)).toMatchObject({ name: 'Noor Haddad' });
});

test('canceling returns to Sign-in without a message', async () => {
    let cancelAuthorization;
    const authorize = () => new Promise((resolve) => (cancelAuthorization = () => resolve(null)));
    await openSignIn((auth) => createCredentialSignIn(auth, { apple: null, google: authorize }));
    await press('Google');
    await screen.findByRole('button', { name: 'Google', busy: true });

    cancelAuthorization();

    expect(await screen.findByRole('button', { name: 'Google', disabled: false })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
});

test('an email that is registered another way gets a message that says what to do', async () => {
    const { email } = await createAdmin(appBackend);
    await openSignIn((auth) => createFakePlatformSignIn(auth, { outcome: 'conflict', email }));

    await press('Google');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Use your password/);
});

test('a provider that is not configured has no button', async () => {
    await openSignIn((auth) => createCredentialSignIn(auth, { apple: null, google: async () => null }));

    expect(await screen.findByRole('button', { name: 'Google' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Apple' })).toBeNull();
});
