import { reauthenticateWithPassword } from '@/api/actions/reauthenticateWithPassword';
import { useServices } from '@/context/services';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

export const usePasswordReauthentication = (): Mutation<string> => {
    const services = useServices();
    return useOnlineMutation((password) => reauthenticateWithPassword(services, password), { isErrorInline: true });
};
