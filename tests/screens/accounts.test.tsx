import { once } from 'node:events';
import { createServer } from 'node:net';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { inMemoryPersistence } from 'firebase/auth';

import { createEmulatorFirebase } from '@/dev/services/createEmulatorFirebase';
import { getStackAddress } from '@/dev/stack/environment';
import { getCacheDirectory, getUserDirectory } from '@/domain/devicePaths';
import { ERROR_MESSAGES } from '@/domain/errors/errorMessages';
import { findRecord, getRecord } from '@/functions/src/database/readRecords';

import { appBackend } from '../support/backends';
import { createAdmin, TEST_PASSWORD } from '../support/fixtures/accounts';
import { createProject } from '../support/fixtures/projects';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';
import { runOperationAs } from '../support/runOperationAs';

const signIn = async (email, password = TEST_PASSWORD) => {
    await typeInto('Email', email);
    await typeInto('Password', password);
    await press('Sign in');
};

const signOut = async () => {
    await press('More', 'tab');
    await press('Sign out');
    await screen.findByText(/pending scans and drafts stay/);
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await screen.findByRole('button', { name: 'Sign in' });
};

const openPhone = async (user, location) => {
    const phone = await createTestDevice({ deviceClass: 'phone', user });
    renderApp(phone, location);
    return phone;
};

const saveDraft = async (phone, { userId }) => {
    const path = `${getUserDirectory(userId)}/draft.json`;
    await phone.deviceStorage.writeText(path, '{}');
    return path;
};

const listResetEmails = async (phone) => {
    const { host, ports } = getStackAddress();
    const { projectId } = phone.firebase.auth.app.options;
    const response = await fetch(`http://${host}:${ports.auth}/emulator/v1/projects/${projectId}/oobCodes`);
    return (await response.json()).oobCodes.map(({ email }) => email);
};

describe('sign-in', () => {
    test('a wrong password shows an inline error and stays on the form', async () => {
        const user = await createAdmin(appBackend);
        await openPhone(null);

        await signIn(user.email, 'wrong-password');

        expect(await screen.findByText(ERROR_MESSAGES.wrong_credentials)).toBeOnTheScreen();
        expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
    });

    test('an unreachable service shows an inline error', async () => {
        const server = createServer((socket) => socket.destroy()).unref();
        await once(server.listen(0, '127.0.0.1'), 'listening');
        const address = { host: '127.0.0.1', ports: { ...getStackAddress().ports, auth: server.address().port } };
        const firebase = createEmulatorFirebase(address, { persistence: inMemoryPersistence }, 'unreachable');
        renderApp(await createTestDevice({ deviceClass: 'phone', firebase }));

        await signIn('maya@example.com');

        expect(await screen.findByText(ERROR_MESSAGES.unreachable)).toBeOnTheScreen();
    });

    test('a malformed email is refused beside its field', async () => {
        await openPhone(null);

        await signIn('maya');

        expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
    });
});

describe('password reset', () => {
    const requestReset = async (email) => {
        const phone = await openPhone(null, '/reset-password');
        await typeInto('Email', email);
        await press('Send reset link');
        await screen.findByText(`If ${email} has an account, the link is on its way.`);
        return phone;
    };

    test('sends a link to a known email', async () => {
        const { email } = await createAdmin(appBackend);

        expect(await listResetEmails(await requestReset(email))).toContain(email);
    });

    test('gives the same answer for an unknown email, and sends nothing', async () => {
        expect(await listResetEmails(await requestReset('nobody@example.com'))).not.toContain('nobody@example.com');
    });
});

describe('one device', () => {
    test("a second account sees nothing of the first account's workspace", async () => {
        const [firstUser, secondUser] = await Promise.all([createAdmin(appBackend), createAdmin(appBackend)]);
        await createProject(firstUser, { name: 'First loft' });
        await createProject(secondUser, { name: 'Second loft' });
        await openPhone(firstUser);
        await screen.findByText('First loft');

        await signOut();
        await signIn(secondUser.email);

        expect(await screen.findByText('Second loft')).toBeOnTheScreen();
        expect(screen.queryByText('First loft', { includeHiddenElements: true })).toBeNull();
    });

    test("sign-out removes the user's cache and keeps their drafts", async () => {
        const user = await createAdmin(appBackend);
        const phone = await openPhone(user);
        const draftPath = await saveDraft(phone, user);
        await screen.findByText('No projects yet');

        await signOut();

        await waitFor(async () =>
            expect(await phone.deviceStorage.listDirectory(getCacheDirectory(user.userId))).toEqual([]),
        );
        expect(await phone.deviceStorage.readText(draftPath)).toBe('{}');
    });
});

describe('Account', () => {
    test('saves the chosen units', async () => {
        const user = await createAdmin(appBackend);
        await openPhone(user, '/account');

        await press('Imperial', 'radio');

        await waitFor(async () =>
            expect((await getRecord(appBackend, 'users', user.userId)).unitSystem).toBe('imperial'),
        );
    });

    test('deletion stops at a wrong password', async () => {
        await openPhone(await createAdmin(appBackend), '/account/delete');

        await typeInto('Password', 'wrong-password');
        await press('Delete my account');

        expect(await screen.findByText(ERROR_MESSAGES.wrong_credentials)).toBeOnTheScreen();
        expect(screen.queryByText('Delete forever')).toBeNull();
    });

    test("deletion removes the account and the user's device directory", async () => {
        const user = await createAdmin(appBackend);
        const phone = await openPhone(user, '/account/delete');
        await saveDraft(phone, user);

        await typeInto('Password', TEST_PASSWORD);
        await press('Delete my account');
        await press('Delete forever');
        await screen.findByText('Your account has been deleted');

        await waitFor(async () => expect(await findRecord(appBackend, 'users', user.userId)).toBeNull());
        expect(await phone.deviceStorage.listDirectory(getUserDirectory(user.userId))).toEqual([]);
    });

    test('a device signs out when the account is deleted from another one', async () => {
        const user = await createAdmin(appBackend);
        await openPhone(user);
        await screen.findByText('No projects yet');

        await runOperationAs(user, 'deleteAccount', {}, { signedInAt: Date.now() });

        expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    });
});
