import { useMutation } from '@tanstack/react-query';

import { removeKeptItem } from '@/api/keptItems/keptItemList';
import type { KeptItemReference } from '@/domain/keptItems';
import { showErrorToast } from '@/util/toasts';

import { useKeptItemScope } from '../useKeptItemScope';
import type { Mutation } from './useOnlineMutation';

/** Needs no connection. */
export const useRemoveKeptItem = (): Mutation<KeptItemReference> => {
    const scope = useKeptItemScope();
    return useMutation({
        mutationFn: (reference) => removeKeptItem(scope, reference),
        onError: (error) => showErrorToast(error),
    });
};
