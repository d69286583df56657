import { shareImage } from '@/api/actions/shareImage';
import { callOperation } from '@/api/callOperation';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

export const useShareComparison = (): Mutation<{ versionId: string; otherVersionId: string | null; name: string }> => {
    const services = useServices();
    const { userId, workspaceId } = useCurrentWorkspace();
    return useOnlineMutation(async ({ name, ...versionIds }) => {
        const { storageKey } = await callOperation(services, 'createComparisonImage', { workspaceId, ...versionIds });
        await shareImage(services, { userId, workspaceId, storageKey, name });
    });
};
