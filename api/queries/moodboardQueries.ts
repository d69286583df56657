import type { DocumentQuery, ListQuery } from '../live/recordQuery';

export const getMoodboardsQuery = (workspaceId: string): ListQuery<'moodboards'> => ({
    collectionName: 'moodboards',
    workspaceId,
    newestFirstBy: 'updatedAt',
});

export const getMoodboardQuery = (workspaceId: string, moodboardId: string): DocumentQuery<'moodboards'> => ({
    collectionName: 'moodboards',
    workspaceId,
    id: moodboardId,
});
