import { useEffect } from 'react';

import { useQuery } from '@tanstack/react-query';

import { getScopeKey } from '@/api/live/liveQueryOptions';
import type { EditorStore } from '@/api/moodboards/createEditorStore';
import { getServerVersion, openEditorStore } from '@/api/moodboards/openEditorStore';
import { useServices } from '@/context/services';

import type { LiveRecord, QueryResult } from '../live/types';

export type { ContentEdit, EditorStore, SaveStatus } from '@/api/moodboards/createEditorStore';

/** For the board's owner. The store outlives the screen, so that a save or an upload finishes after the user left. */
export const useMoodboardEditorStore = (moodboard: LiveRecord<'moodboards'>): QueryResult<EditorStore> => {
    const services = useServices();
    const { data, error, refetch } = useQuery({
        queryKey: [...getScopeKey(moodboard.ownerId, moodboard.workspaceId), 'moodboardEditor', moodboard.id],
        queryFn: () => openEditorStore(services, moodboard),
        staleTime: 'static',
        gcTime: Infinity,
    });

    useEffect(() => {
        if (!moodboard.isSaving) data?.receiveServerVersion(getServerVersion(moodboard));
    }, [data, moodboard]);

    return { data, error, refresh: async () => void (await refetch()) };
};
