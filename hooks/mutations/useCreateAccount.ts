import { useRef } from 'react';

import { useMutation } from '@tanstack/react-query';

import { createAccount } from '@/api/actions/passwordAuth';
import { useAuth } from '@/context/auth';
import { useServices } from '@/context/services';
import { getErrorCode } from '@/domain/errors/DomainError';
import type { CreateAccountValues } from '@/domain/forms/authForms';

import type { Mutation } from './useOnlineMutation';

export const useCreateAccount = (): Mutation<CreateAccountValues> => {
    const services = useServices();
    const { setNewAccountName } = useAuth();
    const unconfirmedEmailRef = useRef<string>(null);
    return useMutation({
        onMutate: ({ name }) => setNewAccountName(name),
        mutationFn: (values: CreateAccountValues) =>
            createAccount(services, values, { mayExist: values.email === unconfirmedEmailRef.current }),
        onError: (error, { email }) => {
            if (getErrorCode(error) === 'unreachable') unconfirmedEmailRef.current = email;
            setNewAccountName(null);
        },
    });
};
