import { useMutation } from '@tanstack/react-query';

import { signOutUser } from '@/api/actions/passwordAuth';
import { useLiveQueryStore } from '@/context/liveQueries';
import { useServices } from '@/context/services';
import { showErrorToast } from '@/util/toasts';

import type { Mutation } from './useOnlineMutation';

export const useSignOut = (): Mutation => {
    const services = useServices();
    const store = useLiveQueryStore();
    return useMutation({
        mutationFn: () => {
            store.stopListeners();
            return signOutUser(services);
        },
        onError: (error) => showErrorToast(error),
    });
};
