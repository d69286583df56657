import { useMemo } from 'react';

import { useQueryClient } from '@tanstack/react-query';

import { createDraftStore, type DraftStore } from '@/api/drafts/createDraftStore';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';

export const useDraftStore = (): DraftStore => {
    const queryClient = useQueryClient();
    const { deviceStorage } = useServices();
    const { userId, workspaceId } = useCurrentWorkspace();
    return useMemo(
        () => createDraftStore(queryClient, { deviceStorage, userId, workspaceId }),
        [queryClient, deviceStorage, userId, workspaceId],
    );
};
