import { reauthenticateWithProvider } from '@/api/actions/platformAuth';
import { useServices } from '@/context/services';
import type { SignInProvider } from '@/domain/signIn';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

/** Its result is false when the user cancels. */
export const useProviderReauthentication = (): Mutation<SignInProvider, boolean> => {
    const services = useServices();
    return useOnlineMutation((provider) => reauthenticateWithProvider(services, provider), { isErrorInline: true });
};
