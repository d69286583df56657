import { sendWrite } from '@/api/unconfirmedWrites/sendWrite';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

export const useRenameWorkspace = (): Mutation<string> => {
    const services = useServices();
    const { workspaceId, userId } = useCurrentWorkspace();
    return useOnlineMutation((name) =>
        sendWrite(services, userId, {
            kind: 'update',
            collectionName: 'workspaces',
            fields: { id: workspaceId, name },
        }),
    );
};
