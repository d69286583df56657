import { updateRecord } from '@/api/writeRecords';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

export const useRenameWorkspace = (): Mutation<string> => {
    const services = useServices();
    const { workspaceId } = useCurrentWorkspace();
    return useOnlineMutation((name) => updateRecord(services, 'workspaces', { id: workspaceId, name }));
};
