import { useState } from 'react';

import { randomUUID } from 'expo-crypto';

import { callOperation } from '@/api/callOperation';
import { useServices } from '@/context/services';
import type { Version } from '@/domain/records/version';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

/** Resolves to the new version. Its id is kept until a restore succeeds, so a retry adds no second copy. */
export const useRestoreVersion = ({ workspaceId, id }: Version): Mutation<void, Pick<Version, 'id' | 'number'>> => {
    const services = useServices();
    const [newVersionId, setNewVersionId] = useState(() => randomUUID());
    return useOnlineMutation(async () => {
        const { number } = await callOperation(services, 'restoreVersion', {
            workspaceId,
            versionId: id,
            newVersionId,
        });
        setNewVersionId(randomUUID());
        return { id: newVersionId, number };
    });
};
