import { screen, waitFor } from '@testing-library/react-native';

import { saveRecords } from '@/dev/seed/seedContext';
import { SHOP_THE_LOOK_FLAG_ID } from '@/domain/records/featureFlag';

import { appBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { createProject } from '../support/fixtures/projects';
import { createShopLookResult, getCachedFlagFile } from '../support/fixtures/teams';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp } from '../support/native/renderApp';

test('check 11: with shop the look off, a project has no entry point and Account shows the saved result', async () => {
    const user = await createAdmin(appBackend);
    await createShopLookResult(user, await createProject(user, { name: 'Loft' }));
    await saveRecords(appBackend, 'featureFlags', [{ id: SHOP_THE_LOOK_FLAG_ID, isEnabled: false }]);
    const tablet = await createTestDevice({ deviceClass: 'tablet', user });
    renderApp(tablet);

    await press('Loft');
    await waitFor(() => expect(tablet.deviceStorage.files.has(getCachedFlagFile(user).path)).toBe(true));
    await press('Project options');
    await screen.findByText('Delete project');
    expect(screen.queryByText(/shop the look|saved looks/i)).toBeNull();

    await press('Close');
    await press('Back');
    await press('Your account');
    await press('Saved looks');
    expect(await screen.findByText('Linen sofa')).toBeOnTheScreen();
});
