import { useMutation } from '@tanstack/react-query';

import type { DraftContent } from '@/domain/studio/draft';
import { showErrorToast } from '@/util/toasts';

import { useDraftStore } from '../useDraftStore';
import type { Mutation } from './useOnlineMutation';

/** Replaces an asset's draft from outside its editor. Saving an empty draft discards it. */
export const useSaveDraft = (): Mutation<{ assetId: string; draft: DraftContent }> => {
    const store = useDraftStore();
    return useMutation({
        mutationFn: ({ assetId, draft }) => store.saveDraft(assetId, draft),
        onError: (error) => showErrorToast(error),
    });
};
