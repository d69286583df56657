import type { DocumentQuery, ListQuery } from '../live/recordQuery';
import type { ProjectScope } from './projectQueries';

export const getSofasQuery = ({ workspaceId, projectId }: ProjectScope): ListQuery<'sofaConfigs'> => ({
    collectionName: 'sofaConfigs',
    workspaceId,
    filters: { projectId },
    newestFirstBy: 'createdAt',
});

export const getSofaQuery = (workspaceId: string, sofaId: string): DocumentQuery<'sofaConfigs'> => ({
    collectionName: 'sofaConfigs',
    workspaceId,
    id: sofaId,
});
