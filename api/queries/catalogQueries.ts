import { CATALOG_REVISION_ID } from '@/domain/records/catalogItem';

import type { DocumentQuery, ListQuery } from '../live/recordQuery';

export const getCatalogQuery = (): ListQuery<'catalogItems'> => ({
    collectionName: 'catalogItems',
    workspaceId: null,
    ascendingBy: 'sortName',
});

export const getCatalogRevisionQuery = (): DocumentQuery<'catalogRevisions'> => ({
    collectionName: 'catalogRevisions',
    workspaceId: null,
    id: CATALOG_REVISION_ID,
});
