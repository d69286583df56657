import type { DocumentQuery, ListQuery } from '../live/recordQuery';
import type { ProjectScope } from './projectQueries';

export const getScansQuery = ({ workspaceId, projectId }: ProjectScope): ListQuery<'scans'> => ({
    collectionName: 'scans',
    workspaceId,
    filters: { projectId },
    newestFirstBy: 'capturedAt',
});

export const getScanQuery = (workspaceId: string, scanId: string): DocumentQuery<'scans'> => ({
    collectionName: 'scans',
    workspaceId,
    id: scanId,
});
