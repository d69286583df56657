import { useRouter } from 'expo-router';

import type { GenerationJob } from '@/domain/records/generationJob';
import { createDraftFromJob, hasSameMarksAndPrompt, isDraftEmpty } from '@/domain/studio/draft';
import { useSaveDraft } from '@/hooks/mutations/useSaveDraft';
import { useDraftQuery } from '@/hooks/queries/useDraftQuery';
import { useJobRequestQuery } from '@/hooks/queries/useJobRequestQuery';
import { useConfirm } from '@/sheets/ConfirmSheet';

/**
 * Returns a function that opens `job`'s source in the Studio with the job's request as its draft, or null while that
 * request is loading. It asks before it replaces other marks or another prompt.
 */
export const useReopenRequest = (job: GenerationJob): (() => Promise<void>) | null => {
    const router = useRouter();
    const confirm = useConfirm();
    const saveDraft = useSaveDraft();
    const [assetId = ''] = job.inputAssetIds;
    const request = useJobRequestQuery(job.requestId).data;
    const { data: currentDraft, isPending } = useDraftQuery(assetId);
    if (!request || isPending) return null;

    const openStudio = (): void => router.dismissTo(`/studio/${assetId}`);
    return async () => {
        const draft = createDraftFromJob(job, request);
        if (currentDraft && hasSameMarksAndPrompt(currentDraft, draft)) return openStudio();

        const canReplace =
            (currentDraft && isDraftEmpty(currentDraft)) ||
            (await confirm({
                title: 'Replace your draft?',
                text: 'This image has a draft with other marks or another prompt. The ones behind this result take their place.',
                confirmLabel: 'Replace',
            }));
        if (canReplace) saveDraft.mutate({ assetId, draft }, { onSuccess: openStudio });
    };
};
