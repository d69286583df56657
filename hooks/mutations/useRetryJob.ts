import { useCurrentWorkspace } from '@/context/workspace';
import type { GenerationJob } from '@/domain/records/generationJob';

import { useEnsureCanGenerate } from '../useEnsureCanGenerate';
import { useCallConsentedOperation } from './useCallConsentedOperation';
import { useOnlineMutation, type Mutation } from './useOnlineMutation';

/** Checks credits and consent first. Resolves to the new job's id, or to null when a check stopped it. */
export const useRetryJob = (): Mutation<GenerationJob, string | null> => {
    const { workspaceId } = useCurrentWorkspace();
    const ensureCanGenerate = useEnsureCanGenerate();
    const callConsentedOperation = useCallConsentedOperation();
    return useOnlineMutation(async ({ id, creditsCost, requiredUseTypes }) => {
        if (!(await ensureCanGenerate({ creditsCost, useTypes: requiredUseTypes }))) return null;
        return (await callConsentedOperation('retryJob', { workspaceId, jobId: id })).jobId;
    });
};
