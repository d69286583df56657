import { useQuery } from '@tanstack/react-query';

import { getKeptItemKey } from '@/api/keptItems/keptItemList';
import { syncKeptItem } from '@/api/keptItems/syncKeptItem';
import { useIsOffline } from '@/context/connection';
import { useServices } from '@/context/services';
import type { KeptItemReference, KeptItemTransfer } from '@/domain/keptItems';

import { useLiveRecord } from '../live/useLiveRecord';
import { useKeptItemScope } from '../useKeptItemScope';

/** Catches the changes that leave the item's own date as it is, such as a renamed scan. */
const SYNC_INTERVAL_MS = 15 * 60_000;
const RETRY_INTERVAL_MS = 60_000;

/** Syncs an item on mount, on reconnecting and whenever its record changes. Unmounting or going offline aborts a run. */
export const useKeptItemSync = ({ collectionName, id }: KeptItemReference): void => {
    const { mediaStore } = useServices();
    const scope = useKeptItemScope();
    const isOffline = useIsOffline();
    const reference = { collectionName, id };
    const record = useLiveRecord({ ...reference, workspaceId: scope.workspaceId }).data;

    const runSync = async ({ signal }: { signal: AbortSignal }): Promise<null> => {
        const updateTransfer = (changes: Partial<KeptItemTransfer>): void => {
            if (signal.aborted) return;
            scope.queryClient.setQueryData<KeptItemTransfer>(getKeptItemKey(scope, 'transfer', reference), {
                fraction: 0,
                error: null,
                ...changes,
            });
        };
        updateTransfer({});
        try {
            const onProgress = (fraction: number): void => updateTransfer({ fraction });
            await syncKeptItem(scope, reference, { mediaStore, signal, onProgress });
            return null;
        } catch (error) {
            updateTransfer({ error: error as Error });
            throw error;
        }
    };

    useQuery({
        queryKey: [...getKeptItemKey(scope, 'sync', reference), { updatedAt: record?.updatedAt, isOffline }],
        queryFn: runSync,
        enabled: !isOffline,
        refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_INTERVAL_MS : SYNC_INTERVAL_MS),
        retry: false,
        gcTime: 0,
    });
};
