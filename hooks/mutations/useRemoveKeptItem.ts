import { removeKeptItem } from '@/api/keptItems/keptItemList';
import type { KeptItemReference } from '@/domain/keptItems';

import { useKeptItemScope } from '../useKeptItemScope';
import { useDeviceMutation } from './useDeviceMutation';
import type { Mutation } from './useOnlineMutation';

/** Needs no connection. */
export const useRemoveKeptItem = (): Mutation<KeptItemReference> => {
    const scope = useKeptItemScope();
    return useDeviceMutation((reference) => removeKeptItem(scope, reference));
};
