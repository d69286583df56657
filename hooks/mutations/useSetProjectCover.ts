import { useOperationMutation, type OperationMutation } from './useOperationMutation';

export const useSetProjectCover = (): OperationMutation<'setProjectCover'> => useOperationMutation('setProjectCover');
