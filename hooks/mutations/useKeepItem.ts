import { addKeptItem, restartKeptItemSync } from '@/api/keptItems/keptItemList';
import type { KeptItemSummary } from '@/domain/keptItems';

import { useKeptItemScope } from '../useKeptItemScope';
import { useOnlineMutation, type Mutation } from './useOnlineMutation';

/** Starts an item's download, or retries a failed one. The caller shows `error`. */
export const useKeepItem = (): Mutation<KeptItemSummary> => {
    const scope = useKeptItemScope();
    return useOnlineMutation(
        async (summary) => {
            restartKeptItemSync(scope, summary);
            await addKeptItem(scope, summary);
        },
        { isErrorInline: true },
    );
};
