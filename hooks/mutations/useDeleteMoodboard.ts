import { callOperation } from '@/api/callOperation';
import { getDraftDirectory } from '@/api/moodboards/draftFiles';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

/** Takes the board's id. Also removes its drafts from this device. */
export const useDeleteMoodboard = (): Mutation<string> => {
    const services = useServices();
    const { workspaceId, userId } = useCurrentWorkspace();
    return useOnlineMutation(async (moodboardId) => {
        await callOperation(services, 'deleteMoodboard', { workspaceId, moodboardId });
        await services.deviceStorage.remove(getDraftDirectory(userId, moodboardId));
    });
};
