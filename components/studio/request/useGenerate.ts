import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { CREDIT_COSTS } from '@/domain/jobs/costs';
import { getRequiredUseTypes } from '@/domain/jobs/disclosures';
import type { Asset } from '@/domain/records/asset';
import { isRestUnchanged, type DraftContent } from '@/domain/studio/draft';
import { useCreateImageJobs } from '@/hooks/mutations/useCreateImageJobs';
import { useEnsureCanGenerate } from '@/sheets/useEnsureCanGenerate';

type Generation = { creditsCost: number; isPending: boolean; startGeneration: () => void };

/** Checks credits and consent, queues the variants, and opens the first one. Each step shows its own failure. */
export const useGenerate = (source: Asset, draft: DraftContent): Generation => {
    const router = useRouter();
    const ensureCanGenerate = useEnsureCanGenerate();
    const createImageJobs = useCreateImageJobs();
    const creditsCost = draft.variantCount * CREDIT_COSTS.image;

    const generation = useMutation({
        mutationFn: async () => {
            if (!(await ensureCanGenerate({ creditsCost, useTypes: getRequiredUseTypes('image', [source]) })))
                return [];
            const { jobIds } = await createImageJobs.mutateAsync({
                sourceAssetId: source.id,
                prompt: draft.prompt,
                aspect: draft.aspect,
                marks: draft.marks,
                isRestUnchanged: isRestUnchanged(draft),
                references: draft.references.map(({ id }) => id),
                variantCount: draft.variantCount,
            });
            return jobIds;
        },
    });

    const openFirstJob = ([jobId]: string[]): void => {
        if (jobId !== undefined) router.push(`/results/${jobId}`);
    };
    return {
        creditsCost,
        isPending: generation.isPending,
        startGeneration: () => generation.mutate(undefined, { onSuccess: openFirstJob }),
    };
};
