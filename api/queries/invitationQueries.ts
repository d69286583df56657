import type { ListQuery } from '../live/recordQuery';

export const getOpenInvitationsQuery = (workspaceId: string): ListQuery<'invitations'> => ({
    collectionName: 'invitations',
    workspaceId,
    filters: { redeemerId: null },
    newestFirstBy: 'createdAt',
});
