import { useCurrentWorkspace } from '@/context/workspace';
import type { OperationInput, OperationOutput } from '@/domain/operations/operations';

import { useRequestId } from '../useRequestId';
import { useCallConsentedOperation } from './useCallConsentedOperation';
import { useOnlineMutation, type Mutation } from './useOnlineMutation';

type ImageJobValues = Omit<OperationInput<'createImageJobs'>, 'workspaceId' | 'requestId'>;

/** Call it through `useGeneration`, which checks credits and consent first. */
export const useCreateImageJobs = (): Mutation<ImageJobValues, OperationOutput<'createImageJobs'>> => {
    const { workspaceId } = useCurrentWorkspace();
    const callConsentedOperation = useCallConsentedOperation();
    const runWithRequestId = useRequestId();
    return useOnlineMutation((values) =>
        runWithRequestId(values, (requestId) =>
            callConsentedOperation('createImageJobs', { ...values, workspaceId, requestId }),
        ),
    );
};
