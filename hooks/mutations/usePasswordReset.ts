import { useMutation } from '@tanstack/react-query';

import { requestPasswordReset } from '@/api/actions/passwordAuth';
import { useServices } from '@/context/services';
import type { ResetPasswordValues } from '@/domain/forms/authForms';

import type { Mutation } from './useOnlineMutation';

export const usePasswordReset = (): Mutation<ResetPasswordValues> => {
    const services = useServices();
    return useMutation({ mutationFn: (values) => requestPasswordReset(services, values) });
};
