import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DraftContent } from '@/domain/studio/draft';

import { useDraftStore } from '../useDraftStore';

/** The editor compares drafts by identity, so structural sharing is off. */
export const useDraftQuery = (assetId: string): UseQueryResult<DraftContent> =>
    useQuery({
        ...useDraftStore().getDraftQuery(assetId),
        staleTime: Infinity,
        structuralSharing: false,
        retry: false,
    });
