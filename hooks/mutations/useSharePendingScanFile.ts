import { sharePendingScanFile } from '@/api/pendingScans/sharePendingScanFile';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';

import { useDeviceMutation } from './useDeviceMutation';
import type { Mutation } from './useOnlineMutation';

/** Takes one of the scan's `fileNames`. */
export const useSharePendingScanFile = (localId: string): Mutation<string> => {
    const services = useServices();
    const { userId } = useCurrentWorkspace();
    return useDeviceMutation((fileName) => sharePendingScanFile(services, { userId, localId }, fileName));
};
