import { randomUUID } from 'expo-crypto';

import { createRecord } from '@/api/writeRecords';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import type { ProjectFormValues } from '@/domain/forms/projectForm';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

/** Resolves to the new project's id. */
export const useCreateProject = (): Mutation<ProjectFormValues, string> => {
    const services = useServices();
    const { workspaceId, userId } = useCurrentWorkspace();
    return useOnlineMutation(async (values) => {
        const id = randomUUID();
        await createRecord(services, 'projects', { ...values, id, workspaceId, ownerId: userId, status: 'active' });
        return id;
    });
};
