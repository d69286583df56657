import { callOperation } from '@/api/callOperation';
import { useServices } from '@/context/services';
import type { Version } from '@/domain/records/version';

import { useRequestId } from '../useRequestId';
import { useOnlineMutation, type Mutation } from './useOnlineMutation';

/** Resolves to the new version. */
export const useRestoreVersion = ({ workspaceId, id }: Version): Mutation<void, Pick<Version, 'id' | 'number'>> => {
    const services = useServices();
    const runWithRequestId = useRequestId();

    return useOnlineMutation(() =>
        runWithRequestId(id, async (newVersionId) => {
            const input = { workspaceId, versionId: id, newVersionId };
            const { number } = await callOperation(services, 'restoreVersion', input);
            return { id: newVersionId, number };
        }),
    );
};
