import { signOutUser } from '@/api/actions/passwordAuth';
import { useLiveQueryStore } from '@/context/liveQueries';
import { useServices } from '@/context/services';

import { useDeviceMutation } from './useDeviceMutation';
import type { Mutation } from './useOnlineMutation';

export const useSignOut = (): Mutation => {
    const services = useServices();
    const store = useLiveQueryStore();
    return useDeviceMutation(() => {
        store.stopListeners();
        return signOutUser(services);
    });
};
