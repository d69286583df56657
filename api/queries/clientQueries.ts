import type { ListQuery } from '../live/recordQuery';

export const getClientsQuery = (workspaceId: string): ListQuery<'clients'> => ({
    collectionName: 'clients',
    workspaceId,
});
