import { screen } from '@testing-library/react-native';

import { createFakeRoomScanner } from '@/dev/services/createFakeRoomScanner';

import { appBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { createPhoto, createProject, createVersion } from '../support/fixtures/projects';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp } from '../support/native/renderApp';

const listButtonNames = () =>
    screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

test('check 2: on a phone, a project shows no edit button except Scan', async () => {
    const owner = await createAdmin(appBackend);
    const photo = await createPhoto(owner, await createProject(owner, { name: 'Loft' }));
    await createVersion(owner, photo);
    await createVersion(owner, photo);
    const phone = await createTestDevice({ deviceClass: 'phone', user: owner });
    renderApp({ ...phone, roomScanner: createFakeRoomScanner(phone.deviceStorage, { hasSensor: true }) });

    await screen.findByRole('button', { name: 'Loft' });
    expect(listButtonNames()).not.toContain('New project');

    await press('Loft');
    await screen.findByRole('button', { name: 'Photo 1' });
    expect(listButtonNames().sort()).toEqual(['Back', 'Keep on this device', 'Photo 1', 'Scan', 'Share project']);

    await press('Photo 1');
    await screen.findByText('Photo 1 of 1');
    expect(listButtonNames()).toEqual(['Back', 'Share']);

    await press('Back');
    await press('Versions', 'tab');
    await press('Version 1');
    await screen.findByRole('radio', { name: 'Version 2' });
    expect(listButtonNames()).toEqual(['Back', 'Share']);
});
