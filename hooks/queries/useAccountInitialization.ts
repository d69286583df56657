import { useEffect } from 'react';

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { clearDeletedAccount } from '@/api/actions/clearDeletedAccount';
import { callOperation } from '@/api/callOperation';
import { getScopeKey } from '@/api/live/liveQueryOptions';
import { useAuth } from '@/context/auth';
import { useLiveQueryStore } from '@/context/liveQueries';
import { useServices } from '@/context/services';
import { getErrorCode } from '@/domain/errors/DomainError';

/** Has the server create a new account's profile and workspace. Signs out an account that turns out to be deleted. */
export const useAccountInitialization = ({ isEnabled }: { isEnabled: boolean }): UseQueryResult<null> => {
    const services = useServices();
    const store = useLiveQueryStore();
    const { newAccountName } = useAuth();

    const initialization = useQuery({
        queryKey: [...getScopeKey(store.userId, null), 'initializeAccount'],
        queryFn: () => callOperation(services, 'initializeAccount', { name: newAccountName }),
        enabled: isEnabled,
    });

    const isAccountDeleted = getErrorCode(initialization.failureReason) === 'account_deleted';
    useEffect(() => {
        if (isAccountDeleted) clearDeletedAccount(services, store).catch(console.warn);
    }, [isAccountDeleted, services, store]);

    return initialization;
};
