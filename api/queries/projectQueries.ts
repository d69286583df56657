import type { AssetKind } from '@/domain/records/asset';
import type { ProjectStatus } from '@/domain/records/project';

import type { DocumentQuery, ListQuery } from '../live/recordQuery';

export type ProjectScope = { workspaceId: string; projectId: string };

export const getProjectsQuery = (workspaceId: string, status: ProjectStatus | 'all'): ListQuery<'projects'> => ({
    collectionName: 'projects',
    workspaceId,
    filters: status === 'all' ? {} : { status },
    newestFirstBy: 'updatedAt',
});

/** Every project, unsorted: the list that search runs over. */
export const getAllProjectsQuery = (workspaceId: string): ListQuery<'projects'> => ({
    collectionName: 'projects',
    workspaceId,
    isSearchList: true,
});

export const getProjectQuery = ({ workspaceId, projectId }: ProjectScope): DocumentQuery<'projects'> => ({
    collectionName: 'projects',
    workspaceId,
    id: projectId,
});

export const getAssetsQuery = ({ workspaceId, projectId }: ProjectScope, kind: AssetKind): ListQuery<'assets'> => ({
    collectionName: 'assets',
    workspaceId,
    filters: { projectId, kind },
    newestFirstBy: 'createdAt',
});

export const getAssetQuery = (workspaceId: string, assetId: string): DocumentQuery<'assets'> => ({
    collectionName: 'assets',
    workspaceId,
    id: assetId,
});

export const getVersionsQuery = ({ workspaceId, projectId }: ProjectScope): ListQuery<'versions'> => ({
    collectionName: 'versions',
    workspaceId,
    filters: { projectId },
    newestFirstBy: 'number',
});

export const getVersionQuery = (workspaceId: string, versionId: string): DocumentQuery<'versions'> => ({
    collectionName: 'versions',
    workspaceId,
    id: versionId,
});
