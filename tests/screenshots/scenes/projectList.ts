import { appBackend } from '../../support/backends';
import { clickButton } from '../../support/browser/devices';
import { createAdmin } from '../../support/fixtures/accounts';
import { DEVICES } from '../scene';

export const scenes = [
    {
        name: 'projects',
        sizes: DEVICES,
        run: async ({ page, capture }) => {
            await page.getByRole('button', { name: 'Canal Street Loft' }).waitFor();
            await capture('full');
            await page.getByRole('searchbox').fill('cafe');
            await capture('search');
            await page.getByRole('searchbox').fill('');
            await page.context().setOffline(true);
            await capture('offline');
        },
    },
    {
        name: 'projects-new-account',
        sizes: DEVICES,
        createUser: () => createAdmin(appBackend),
        run: async ({ page, deviceClass, capture }) => {
            await page.getByText('No projects yet').waitFor();
            await capture('empty');
            if (deviceClass === 'phone') return;
            await clickButton(page, 'New project');
            await page.getByRole('textbox', { name: 'Project name' }).fill('Loft');
            await capture('form');
            await page.context().setOffline(true);
            await capture('form-offline');
            await page.context().setOffline(false);
            await page.getByText(/You're offline/).waitFor({ state: 'hidden' });
            await clickButton(page, 'Create');
            await capture('created');
        },
    },
];
