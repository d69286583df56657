import { useCurrentWorkspace } from '@/context/workspace';

import { useCallConsentedOperation } from './useCallConsentedOperation';
import { useOnlineMutation } from './useOnlineMutation';
import type { OperationMutation } from './useOperationMutation';

/** Call it through `useGeneration`, which checks credits and consent first. */
export const useRetryJob = (): OperationMutation<'retryJob'> => {
    const { workspaceId } = useCurrentWorkspace();
    const callConsentedOperation = useCallConsentedOperation();
    return useOnlineMutation(({ jobId }) => callConsentedOperation('retryJob', { workspaceId, jobId }));
};
