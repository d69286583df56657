import type { MutationOptions } from './useOnlineMutation';
import { useOperationMutation, type OperationMutation } from './useOperationMutation';

export const useSaveRender = (options?: MutationOptions): OperationMutation<'saveRender'> =>
    useOperationMutation('saveRender', options);
