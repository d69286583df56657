import { SHOP_THE_LOOK_FLAG_ID } from '@/domain/records/featureFlag';

import type { DocumentQuery, ListQuery } from '../live/recordQuery';

export const getShopTheLookFlagQuery = (): DocumentQuery<'featureFlags'> => ({
    collectionName: 'featureFlags',
    workspaceId: null,
    id: SHOP_THE_LOOK_FLAG_ID,
});

/** With a null `projectId`, the saved results of the whole workspace. */
export const getShopLookResultsQuery = (
    workspaceId: string,
    projectId: string | null,
): ListQuery<'shopLookResults'> => ({
    collectionName: 'shopLookResults',
    workspaceId,
    filters: projectId === null ? {} : { projectId },
    newestFirstBy: 'savedAt',
});
