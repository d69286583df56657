import { useQuery } from '@tanstack/react-query';

import { getKeptItemsOptions, restartKeptItemSync } from '@/api/keptItems/keptItemList';
import type { KeptItem } from '@/domain/keptItems';

import type { QueryResult } from '../live/types';
import { useKeptItemScope } from '../useKeptItemScope';

/** The open workspace's kept items, latest first. Refreshing syncs them all again. */
export const useKeptItemsQuery = (): QueryResult<KeptItem[]> => {
    const scope = useKeptItemScope();
    const { data, error, isLoading } = useQuery(getKeptItemsOptions(scope));
    const refresh = async (): Promise<void> => restartKeptItemSync(scope);
    return { data, error, isReadingDevice: isLoading, refresh };
};
