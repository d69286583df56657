import { shareImage } from '@/api/actions/shareImage';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';

import { useDeviceMutation } from './useDeviceMutation';
import type { Mutation } from './useOnlineMutation';

/** Works offline for an image that is on the device. `name` becomes the file's name. */
export const useShareImage = (): Mutation<{ storageKey: string; name: string }> => {
    const services = useServices();
    const { userId, workspaceId } = useCurrentWorkspace();
    return useDeviceMutation((image) => shareImage(services, { ...image, userId, workspaceId }));
};
