import { SHOP_THE_LOOK_FLAG_ID } from '@/domain/records/featureFlag';
import type { StoredImage } from '@/domain/records/storedImage';
import { getProjectPrefix } from '@/domain/storageKeys';

import { SEED_ACCOUNTS, SEED_WORKSPACE_ID } from './accounts';
import { getTimeDaysAgo, saveRecords, storeSeedImage, type SeedContext } from './seedContext';

const LOOK = { id: 'canal-street-look', workspaceId: SEED_WORKSPACE_ID, projectId: 'canal-street-loft' };

const ITEMS = [
    { imageName: 'sofa-linen', name: 'Three-seat linen sofa', retailer: 'Casa Lino', priceText: '€2,490' },
    { imageName: 'lounge-chair', name: 'Leather lounge chair', retailer: 'Nordhaus', priceText: '€1,180' },
    { imageName: 'coffee-table', name: 'Travertine coffee table', retailer: 'Pietra Viva', priceText: '€940' },
    { imageName: 'pendant-paper', name: 'Paper pendant', retailer: 'Lumen & Co', priceText: '€210' },
];

export const seedShopTheLook = async (context: SeedContext): Promise<void> => {
    const storeLookImage = (name: string): Promise<StoredImage> =>
        storeSeedImage(context, {
            fileName: `${name}.jpg`,
            keyPrefix: `${getProjectPrefix(LOOK)}looks/${LOOK.id}/${name}/`,
        });
    const image = await storeLookImage('rooms/loft-proposal-1');
    const items = await Promise.all(
        ITEMS.map(async ({ imageName, ...item }) => ({
            ...item,
            image: await storeLookImage(`products/${imageName}`),
        })),
    );

    await saveRecords(context, 'featureFlags', [{ id: SHOP_THE_LOOK_FLAG_ID, isEnabled: false }]);
    await saveRecords(context, 'shopLookResults', [
        { ...LOOK, ownerId: SEED_ACCOUNTS.admin.userId, image, items, savedAt: getTimeDaysAgo(9) },
    ]);
};
