import { useOperationMutation, type OperationMutation } from './useOperationMutation';

export const useDeletePhoto = (): OperationMutation<'deletePhoto'> => useOperationMutation('deletePhoto');
