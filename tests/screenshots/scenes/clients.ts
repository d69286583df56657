import { appBackend } from '../../support/backends';
import { clickButton } from '../../support/browser/devices';
import { createAdmin } from '../../support/fixtures/accounts';
import { TABLETS } from '../scene';

export const scenes = [
    {
        name: 'clients',
        sizes: TABLETS,
        run: async ({ page, capture }) => {
            await page.getByRole('tab', { name: 'Clients' }).click();
            await page.getByRole('button', { name: 'Garden studio' }).hover();
            await capture('board');
            await clickButton(page, 'Garden studio');
            await capture('card-menu');
            await clickButton(page, 'Edit');
            await capture('opportunity-form');
            await clickButton(page, 'Follow-up');
            await capture('date-picker');
            await clickButton(page, 'No date');
            await clickButton(page, 'Client');
            await capture('client-picker');
            await clickButton(page, 'No client');
            await clickButton(page, 'Cancel');
            await page.getByRole('radio', { name: 'All clients' }).click();
            await capture('list');
            await clickButton(page, 'Hanna Lind');
            await capture('detail');
            await clickButton(page, 'Delete client');
            await capture('delete');
        },
    },
    {
        name: 'clients-new-account',
        sizes: TABLETS,
        createUser: () => createAdmin(appBackend),
        run: async ({ page, capture }) => {
            await page.getByRole('tab', { name: 'Clients' }).click();
            await capture('board');
            await page.getByRole('radio', { name: 'All clients' }).click();
            await capture('list');
            await clickButton(page, 'New client');
            const longName = '🏠 <b>عائلة حداد</b> & the very long family name '.repeat(3).slice(0, 120);
            await page.getByRole('textbox', { name: 'Client name' }).fill(longName);
            await capture('form');
            await clickButton(page, 'Create');
            await page.getByRole('button', { name: /family name/ }).click();
            await capture('detail');
        },
    },
];
