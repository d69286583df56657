import { clickButton } from '../../support/browser/devices';
import { DEVICES } from '../scene';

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
];
