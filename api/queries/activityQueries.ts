import type { ListQuery } from '../live/recordQuery';

export const getActivityQuery = (workspaceId: string): ListQuery<'activityEvents'> => ({
    collectionName: 'activityEvents',
    workspaceId,
    newestFirstBy: 'createdAt',
});
