import { updateRecord } from '@/api/writeRecords';
import { useServices } from '@/context/services';
import type { Project } from '@/domain/records/project';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

type ProjectChanges = { id: string } & Partial<Pick<Project, 'name' | 'status' | 'clientId'>>;

export const useUpdateProject = (): Mutation<ProjectChanges> => {
    const services = useServices();
    return useOnlineMutation((changes) => updateRecord(services, 'projects', changes));
};
