import { useOperationMutation, type OperationMutation } from './useOperationMutation';

export const useReportResult = (): OperationMutation<'reportResult'> => useOperationMutation('reportResult');
