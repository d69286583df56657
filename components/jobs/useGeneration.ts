import { useMutation } from '@tanstack/react-query';

import type { Mutation } from '@/hooks/mutations/useOnlineMutation';

import { useEnsureCanGenerate, type GenerationRequirements } from './useEnsureCanGenerate';

/**
 * Checks `requirements`, then runs `createJobs`, which shows its own failure. The result is null when a check stops it.
 * One mutation spans both steps, so that `isPending` keeps a second tap from charging twice.
 */
export const useGeneration = <Result, Variables = void>(
    requirements: GenerationRequirements,
    createJobs: (variables: Variables) => Promise<Result>,
): Mutation<Variables, Result | null> => {
    const ensureCanGenerate = useEnsureCanGenerate();
    return useMutation({
        mutationFn: async (variables: Variables) =>
            (await ensureCanGenerate(requirements)) ? createJobs(variables) : null,
    });
};
