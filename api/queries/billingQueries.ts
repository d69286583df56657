import type { ListQuery } from '../live/recordQuery';

export const getSubscriptionsQuery = (userId: string): ListQuery<'subscriptions'> => ({
    collectionName: 'subscriptions',
    workspaceId: null,
    filters: { userId },
});

export const getCreditLedgerQuery = (userId: string): ListQuery<'creditLedger'> => ({
    collectionName: 'creditLedger',
    workspaceId: null,
    filters: { userId },
    newestFirstBy: 'createdAt',
});
