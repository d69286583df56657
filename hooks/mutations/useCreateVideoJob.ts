import { useCurrentWorkspace } from '@/context/workspace';
import type { OperationInput, OperationOutput } from '@/domain/operations/operations';

import { useRequestId } from '../useRequestId';
import { useCallConsentedOperation } from './useCallConsentedOperation';
import { useOnlineMutation, type Mutation } from './useOnlineMutation';

type VideoJobValues = Omit<OperationInput<'createVideoJob'>, 'workspaceId' | 'requestId'>;

/** Call it through `useGeneration`, which checks credits and consent first. */
export const useCreateVideoJob = (): Mutation<VideoJobValues, OperationOutput<'createVideoJob'>> => {
    const { workspaceId } = useCurrentWorkspace();
    const callConsentedOperation = useCallConsentedOperation();
    const runWithRequestId = useRequestId();
    return useOnlineMutation((values) =>
        runWithRequestId(values, (requestId) =>
            callConsentedOperation('createVideoJob', { ...values, workspaceId, requestId }),
        ),
    );
};
