import type { ListQuery } from '../live/recordQuery';

export const getRecentPhotosQuery = (workspaceId: string): ListQuery<'assets'> => ({
    collectionName: 'assets',
    workspaceId,
    filters: { kind: 'photo' },
    newestFirstBy: 'createdAt',
});

export const getRequestJobsQuery = (workspaceId: string, requestId: string): ListQuery<'generationJobs'> => ({
    collectionName: 'generationJobs',
    workspaceId,
    filters: { requestId },
});
