import type { MutationOptions } from './useOnlineMutation';
import { useOperationMutation, type OperationMutation } from './useOperationMutation';

export const useDeleteProject = (options?: MutationOptions): OperationMutation<'deleteProject'> =>
    useOperationMutation('deleteProject', options);
