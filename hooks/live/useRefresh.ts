import type { RecordQuery } from '@/api/live/recordQuery';
import { useIsOffline } from '@/context/connection';
import { useLiveQueryStore } from '@/context/liveQueries';
import type { CollectionName } from '@/domain/collections';
import { DomainError } from '@/domain/errors/DomainError';
import { showErrorToast } from '@/util/toasts';

/** Returns the function behind pull-to-refresh and Retry. It reports a failure as a toast and never rejects. */
export const useRefresh = <Name extends CollectionName>(query: RecordQuery<Name> | null): (() => Promise<void>) => {
    const store = useLiveQueryStore();
    const isOffline = useIsOffline();

    return async () => {
        if (isOffline) return showErrorToast(new DomainError('offline', 'refresh requested while offline'));
        store.restartFailedListeners();
        if (query !== null) await store.download(query).catch(showErrorToast);
    };
};
