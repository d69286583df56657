import { clickButton } from '../../support/browser/devices';
import { DEVICES } from '../scene';

export const scenes = [
    {
        name: 'catalog',
        sizes: DEVICES,
        run: async ({ page, capture }) => {
            await page.getByRole('tab', { name: 'Catalog' }).click();
            await page.getByRole('button', { name: 'Ansel dining chair' }).waitFor();
            await capture('full');
            const searchField = page.getByRole('searchbox', { name: 'Search products or finishes' });
            await searchField.fill('granite');
            await capture('no-matches');
            await searchField.fill('velvet');
            await capture('search');
            await clickButton(page, 'Oumé curved sofa');
            await capture('item');
            await clickButton(page, 'Walnut');
            await capture('finish');
        },
    },
];
