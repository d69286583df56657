import type { DraftContent } from '@/domain/studio/draft';

import { useDraftStore } from '../useDraftStore';
import { useDeviceMutation } from './useDeviceMutation';
import type { Mutation } from './useOnlineMutation';

/** Replaces an asset's draft from outside its editor. Saving an empty draft discards it. */
export const useSaveDraft = (): Mutation<{ assetId: string; draft: DraftContent }> => {
    const store = useDraftStore();
    return useDeviceMutation(({ assetId, draft }) => store.saveDraft(assetId, draft));
};
