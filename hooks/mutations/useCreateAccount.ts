import { useMutation } from '@tanstack/react-query';

import { createAccount } from '@/api/actions/passwordAuth';
import { useAuth } from '@/context/auth';
import { useServices } from '@/context/services';
import type { CreateAccountValues } from '@/domain/forms/authForms';

import type { Mutation } from './useOnlineMutation';

export const useCreateAccount = (): Mutation<CreateAccountValues> => {
    const services = useServices();
    const { setNewAccountName } = useAuth();
    return useMutation({
        onMutate: ({ name }) => setNewAccountName(name),
        mutationFn: (values: CreateAccountValues) => createAccount(services, values),
        onError: () => setNewAccountName(null),
    });
};
