import { useRouter } from 'expo-router';

import { useGeneration } from '@/components/jobs/useGeneration';
import { CREDIT_COSTS } from '@/domain/jobs/costs';
import { getRequiredUseTypes } from '@/domain/jobs/disclosures';
import type { Asset } from '@/domain/records/asset';
import { isRestUnchanged, type DraftContent } from '@/domain/studio/draft';
import { useCreateImageJobs } from '@/hooks/mutations/useCreateImageJobs';

type ImageGeneration = { creditsCost: number; isPending: boolean; startGeneration: () => void };

/** Checks credits and consent, queues the variants, and opens the first one. Each step shows its own failure. */
export const useImageGeneration = (source: Asset, draft: DraftContent): ImageGeneration => {
    const router = useRouter();
    const createImageJobs = useCreateImageJobs();
    const creditsCost = draft.variantCount * CREDIT_COSTS.image;

    const generation = useGeneration({ creditsCost, useTypes: getRequiredUseTypes('image', [source]) }, async () => {
        const { jobIds } = await createImageJobs.mutateAsync({
            sourceAssetId: source.id,
            prompt: draft.prompt,
            aspect: draft.aspect,
            marks: draft.marks,
            isRestUnchanged: isRestUnchanged(draft),
            references: draft.references.map(({ id }) => id),
            variantCount: draft.variantCount,
        });
        return jobIds[0];
    });

    const openFirstJob = (jobId: string | null | undefined): void => {
        if (jobId) router.push(`/results/${jobId}`);
    };
    return {
        creditsCost,
        isPending: generation.isPending,
        startGeneration: () => generation.mutate(undefined, { onSuccess: openFirstJob }),
    };
};
