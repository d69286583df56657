import { skipToken, useQuery } from '@tanstack/react-query';

import { getKeptItemKey } from '@/api/keptItems/keptItemList';
import { useIsOffline } from '@/context/connection';
import {
    getKeepState,
    isSameItem,
    type KeepState,
    type KeptItemReference,
    type KeptItemTransfer,
} from '@/domain/keptItems';

import { useKeptItemScope } from '../useKeptItemScope';
import { useKeptItemsQuery } from './useKeptItemsQuery';

export const useKeepState = (reference: KeptItemReference): KeepState => {
    const queryKey = getKeptItemKey(useKeptItemScope(), 'transfer', reference);
    const transfer = useQuery<KeptItemTransfer>({ queryKey, queryFn: skipToken }).data;
    const item = useKeptItemsQuery().data?.find((keptItem) => isSameItem(keptItem, reference));
    return getKeepState(item, { transfer, isOffline: useIsOffline() });
};
