import type { DocumentQuery, ListQuery } from '../live/recordQuery';

export const getWorkspaceQuery = (workspaceId: string): DocumentQuery<'workspaces'> => ({
    collectionName: 'workspaces',
    workspaceId,
    id: workspaceId,
});

export const getMembersQuery = (workspaceId: string): ListQuery<'memberships'> => ({
    collectionName: 'memberships',
    workspaceId,
});
