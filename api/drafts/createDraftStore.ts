import type { QueryClient } from '@tanstack/react-query';

import { EMPTY_DRAFT, type DraftContent } from '@/domain/studio/draft';

import { getScopeKey } from '../live/liveQueryOptions';
import { listDrafts, readDraft, writeDraft, type DraftScope, type SavedDraft } from './draftFiles';

type DeviceQuery<Data> = { queryKey: unknown[]; queryFn: () => Promise<Data> };

export type DraftStore = {
    listQuery: DeviceQuery<SavedDraft[]>;
    getDraftQuery: (assetId: string) => DeviceQuery<DraftContent>;
    /** The draft as last loaded or saved, without reading its file. */
    getLoadedDraft: (assetId: string) => DraftContent;
    saveDraft: (assetId: string, draft: DraftContent) => Promise<void>;
};

/** Keeps one workspace's draft files and their React Query entries in step. */
export const createDraftStore = (queryClient: QueryClient, scope: DraftScope): DraftStore => {
    const scopeKey = getScopeKey(scope.userId, scope.workspaceId);
    const listKey = [...scopeKey, 'draftList'];
    const getDraftKey = (assetId: string): unknown[] => [...scopeKey, 'draft', assetId];

    return {
        listQuery: { queryKey: listKey, queryFn: () => listDrafts(scope) },
        getDraftQuery: (assetId) => ({ queryKey: getDraftKey(assetId), queryFn: () => readDraft(scope, assetId) }),
        getLoadedDraft: (assetId) => queryClient.getQueryData(getDraftKey(assetId)) ?? EMPTY_DRAFT,
        saveDraft: async (assetId, draft) => {
            queryClient.setQueryData(getDraftKey(assetId), draft);
            await writeDraft(scope, assetId, draft);
            await queryClient.invalidateQueries({ queryKey: listKey });
        },
    };
};
