import { useQuery } from '@tanstack/react-query';

import { getScopeKey } from '@/api/live/liveQueryOptions';
import { findReauthenticationProvider } from '@/api/queries/findReauthenticationProvider';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import type { SignInProvider } from '@/domain/signIn';

/** Null when the user confirms with their password, and undefined until that is known. */
export const useReauthenticationProvider = (): SignInProvider | null | undefined => {
    const services = useServices();
    const { userId } = useCurrentWorkspace();
    return useQuery({
        queryKey: [...getScopeKey(userId, null), 'reauthenticationProvider'],
        queryFn: () => findReauthenticationProvider(services),
    }).data;
};
