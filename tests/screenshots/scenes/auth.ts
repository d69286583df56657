import { getStackAddress } from '@/dev/stack/environment';

import { clickButton } from '../../support/browser/devices';
import { DEVICES } from '../scene';

const FIELD_VALUES = { Name: 'Maya Ruiz', Email: 'maya@example.com', Password: 'never-sent-password' };
const FORMS = {
    'sign-in': { fields: ['Email', 'Password'], buttonName: 'Sign in' },
    'create-account': { fields: ['Name', 'Email', 'Password'], buttonName: 'Create account' },
    'reset-password': { fields: ['Email'], buttonName: 'Send reset link' },
};

export const scenes = [
    {
        name: 'auth',
        sizes: DEVICES,
        createUser: () => null,
        run: async ({ page, capture }) => {
            await page.getByRole('textbox', { name: 'Email' }).fill('maya@example.com');
            await capture('sign-in');
            await page.getByLabel('Password', { exact: true }).fill('wrong-password');
            await clickButton(page, 'Sign in');
            await page.getByRole('alert').waitFor();
            await capture('wrong-password');
            await clickButton(page, 'Forgot password?');
            await capture('reset-password');
            await clickButton(page, 'Back to sign in');
            await clickButton(page, 'Create account');
            await page.getByRole('textbox', { name: 'Name' }).waitFor();
            await clickButton(page, 'Create account');
            await capture('create-account-invalid');
        },
    },
    ...Object.entries(FORMS).map(([path, { fields, buttonName }]) => ({
        name: `auth-${path}`,
        sizes: DEVICES,
        createUser: () => null,
        run: async ({ page, capture, goTo }) => {
            await goTo(`/${path}`);
            for (const label of fields) await page.getByLabel(label, { exact: true }).fill(FIELD_VALUES[label]);
            const heldRoutes = [];
            await page.route(`**:${getStackAddress().ports.auth}/**`, (route) => heldRoutes.push(route));
            await clickButton(page, buttonName);
            await capture('loading');
            await page.context().setOffline(true);
            await heldRoutes[0].abort();
            await page.getByRole('alert').waitFor();
            await capture('offline');
        },
    })),
    {
        name: 'not-found',
        sizes: DEVICES,
        run: async ({ page, capture, goTo }) => {
            await goTo('/no-such-page');
            await page.getByText('Page not found').waitFor();
            await capture('error');
        },
    },
];
