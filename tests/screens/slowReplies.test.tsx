import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { appBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { createClient } from '../support/fixtures/clients';
import { createVideoOwner } from '../support/fixtures/videos';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';

const originalFetch = globalThis.fetch;

afterEach(() => {
    globalThis.fetch = originalFetch;
});

/** Delays each request whose URL or body contains `text` until `release` is called. */
const delayRequests = (text) => {
    const delay = { requestCount: 0, release: () => {} };
    const released = new Promise((resolve) => (delay.release = () => resolve(null)));
    globalThis.fetch = async (url, options) => {
        if (`${url} ${options?.body}`.includes(text)) {
            delay.requestCount += 1;
            await released;
        }
        return originalFetch(url, options);
    };
    return delay;
};

test('a deletion that ends after the user has left closes no other screen', async () => {
    const user = await createAdmin(appBackend);
    const client = await createClient(user);
    const delay = delayRequests('deleteClient');
    renderApp(await createTestDevice({ deviceClass: 'tablet', user }), `/clients/${client.id}`);
    await press('Delete client');
    await press('Delete');
    await waitFor(() => expect(delay.requestCount).toBe(1));
    await press('Back');
    await press('Your account');
    await screen.findByText('Delete account');

    delay.release();

    await screen.findByText('Client deleted');
    expect(screen.getByText('Delete account')).toBeOnTheScreen();
});

test("the video maker's button is disabled while consent is checked", async () => {
    const user = await createVideoOwner(appBackend);
    delayRequests('getProcessorName');
    renderApp(await createTestDevice({ deviceClass: 'tablet', user }), `/projects/${user.project.id}/video-maker`);
    await press('Version 1', 'checkbox');
    await press('Version 2', 'checkbox');

    await press(/^Generate/);

    expect(await screen.findByRole('button', { name: /^Generate/, disabled: true })).toBeOnTheScreen();
});

test('Enter does not submit a form again while it is pending', async () => {
    const user = await createAdmin(appBackend);
    const delay = delayRequests('createWorkspace');
    renderApp(await createTestDevice({ deviceClass: 'tablet', user }), '/workspaces');
    await press('New workspace');
    await typeInto('Workspace name', 'Studio Sur');
    await press('Create');
    await screen.findByRole('button', { name: 'Create', disabled: true });

    fireEvent(screen.getByLabelText('Workspace name'), 'submitEditing');
    delay.release();

    await screen.findByRole('button', { name: 'Switch workspace, now Studio Sur' });
    expect(delay.requestCount).toBe(1);
});
