import type { DocumentQuery, ListQuery } from '../live/recordQuery';

export const getProfileQuery = (userId: string): DocumentQuery<'users'> => ({
    collectionName: 'users',
    workspaceId: null,
    id: userId,
});

export const getOwnMembershipsQuery = (userId: string): ListQuery<'memberships'> => ({
    collectionName: 'memberships',
    workspaceId: null,
    filters: { userId },
});

export const getCreditBalanceQuery = (userId: string): DocumentQuery<'creditBalances'> => ({
    collectionName: 'creditBalances',
    workspaceId: null,
    id: userId,
});
