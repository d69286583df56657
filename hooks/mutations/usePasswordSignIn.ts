import { useMutation } from '@tanstack/react-query';

import { signInWithPassword } from '@/api/actions/passwordAuth';
import { useServices } from '@/context/services';
import type { SignInValues } from '@/domain/forms/authForms';

import type { Mutation } from './useOnlineMutation';

export const usePasswordSignIn = (): Mutation<SignInValues> => {
    const services = useServices();
    return useMutation({ mutationFn: (values) => signInWithPassword(services, values) });
};
