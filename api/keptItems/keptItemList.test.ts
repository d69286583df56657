import { QueryClient } from '@tanstack/react-query';
import { range } from 'es-toolkit';

import { MAX_KEPT_ITEM_COUNT } from '@/domain/keptItems';
import { createMemoryDeviceStorage } from '@/tests/support/native/createMemoryDeviceStorage';

import { addKeptItem } from './keptItemList';

test('refuses an item past the limit', async () => {
    const deviceStorage = createMemoryDeviceStorage();
    const scope = { queryClient: new QueryClient(), deviceStorage, userId: 'user', workspaceId: 'workspace' };
    const keepProject = (id) => addKeptItem(scope, { collectionName: 'projects', id, name: 'Loft', cover: null });
    for (const index of range(MAX_KEPT_ITEM_COUNT)) await keepProject(`project-${index}`);

    await expect(keepProject('another-project')).rejects.toMatchObject({ code: 'too_many_kept_items' });
});
