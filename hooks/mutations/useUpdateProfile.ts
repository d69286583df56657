import { sendWrite } from '@/api/unconfirmedWrites/sendWrite';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import type { UserProfile } from '@/domain/records/user';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

export const useUpdateProfile = (): Mutation<Partial<Pick<UserProfile, 'name' | 'unitSystem'>>> => {
    const services = useServices();
    const { userId } = useCurrentWorkspace();
    return useOnlineMutation((changes) =>
        sendWrite(services, userId, { kind: 'update', collectionName: 'users', fields: { ...changes, id: userId } }),
    );
};
