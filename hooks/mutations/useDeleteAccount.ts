import { clearDeletedAccount } from '@/api/actions/clearDeletedAccount';
import { callOperation } from '@/api/callOperation';
import { useLiveQueryStore } from '@/context/liveQueries';
import { useServices } from '@/context/services';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

/** The user must have signed in again just before. */
export const useDeleteAccount = (): Mutation => {
    const services = useServices();
    const store = useLiveQueryStore();

    return useOnlineMutation(async () => {
        // The memberships end one by one, and the app would otherwise open each remaining workspace in turn.
        store.pauseListeners();
        try {
            await callOperation(services, 'deleteAccount', {});
        } catch (error) {
            store.restartListeners();
            throw error;
        }
        await clearDeletedAccount(services, store);
    });
};
