import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { SavedDraft } from '@/api/drafts/draftFiles';

import { useDraftStore } from '../useDraftStore';

export type { SavedDraft };

const MAX_RECENT_DRAFT_COUNT = 12;

/** Disabled behind another screen, so that an autosave does not read every draft file again. */
export const useRecentDraftsQuery = (): SavedDraft[] => {
    const { data = [] } = useQuery({ ...useDraftStore().listQuery, enabled: useIsFocused() });
    return data.slice(0, MAX_RECENT_DRAFT_COUNT);
};
