import { useMutation } from '@tanstack/react-query';

import { signInWithProvider } from '@/api/actions/platformAuth';
import { useAuth } from '@/context/auth';
import { useServices } from '@/context/services';
import type { SignInProvider } from '@/domain/signIn';

import type { Mutation } from './useOnlineMutation';

export const usePlatformSignIn = (): Mutation<SignInProvider> => {
    const services = useServices();
    const { setNewAccountName } = useAuth();
    return useMutation({
        mutationFn: (provider: SignInProvider) => signInWithProvider(services, provider, setNewAccountName),
        onError: () => setNewAccountName(null),
    });
};
