import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { OAuthProvider } from 'firebase/auth';

import { createFakePlatformSignIn } from '@/dev/services/createFakePlatformSignIn';
import { findRecord, getRecord } from '@/functions/src/database/readRecords';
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

describe('deleting an Apple account', () => {
    const buildAuthorization = (email = `${randomUUID()}@example.com`) => ({
        credential: new OAuthProvider('apple.com').credential({
            idToken: JSON.stringify({ sub: email, email, email_verified: true }),
        }),
        revoke: jest.fn(async () => {}),
    });

    /** Signs in with `authorization`, and answers the deletion's second sign-in with `secondAuthorization`. */
    const requestDeletion = async (authorization, secondAuthorization) => {
        const device = await createTestDevice({ deviceClass: 'phone' });
        const { auth } = device.firebase;
        const apple = jest.fn().mockResolvedValueOnce(authorization).mockResolvedValueOnce(secondAuthorization);
        const platformSignIn = createCredentialSignIn(auth, { apple, google: null });
        await platformSignIn.signIn('apple');
        const userId = auth.currentUser.uid;

        renderApp({ ...device, platformSignIn }, '/account/delete');
        await press('Delete my account');
        await press('Delete forever');
        await waitFor(() => expect(apple).toHaveBeenCalledTimes(2));
        return userId;
    };

    test('revokes the authorization and deletes the account', async () => {
        const authorization = buildAuthorization();

        const userId = await requestDeletion(authorization, authorization);

        await screen.findByText('Your account has been deleted');
        expect(authorization.revoke).toHaveBeenCalledTimes(1);
        await waitFor(async () => expect(await findRecord(appBackend, 'users', userId)).toBeNull());
    });

    test('keeps the account when another Apple account signs in', async () => {
        const otherAuthorization = buildAuthorization();

        const userId = await requestDeletion(buildAuthorization(), otherAuthorization);

        expect(await screen.findByRole('alert')).toHaveTextContent(/different account/);
        expect(otherAuthorization.revoke).not.toHaveBeenCalled();
        expect(await findRecord(appBackend, 'accountDeletions', userId)).toBeNull();
    });

    test('keeps the account when the revocation fails', async () => {
        const authorization = { ...buildAuthorization(), revoke: () => Promise.reject(new Error('status 500')) };

        const userId = await requestDeletion(authorization, authorization);

        expect(await screen.findByRole('alert')).toHaveTextContent(/didn't finish/);
        expect(await findRecord(appBackend, 'accountDeletions', userId)).toBeNull();
    });
});
