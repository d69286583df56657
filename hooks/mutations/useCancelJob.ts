import { useOperationMutation, type OperationMutation } from './useOperationMutation';

export const useCancelJob = (): OperationMutation<'cancelJob'> => useOperationMutation('cancelJob');
