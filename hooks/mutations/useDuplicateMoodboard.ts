import { callOperation } from '@/api/callOperation';
import { useServices } from '@/context/services';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { Moodboard } from '@/domain/records/moodboard';

import { useRequestId } from '../useRequestId';
import { useOnlineMutation, type Mutation } from './useOnlineMutation';

const getCopyTitle = (title: string): string => {
    const copyTitle = `${title} copy`;
    return copyTitle.length <= MAX_NAME_LENGTH ? copyTitle : title;
};

/** Resolves to the copy's id. */
export const useDuplicateMoodboard = (): Mutation<Moodboard, string> => {
    const services = useServices();
    const runWithRequestId = useRequestId();

    return useOnlineMutation(({ workspaceId, id: moodboardId, title }) =>
        runWithRequestId(moodboardId, async (copyId) => {
            const input = { workspaceId, moodboardId, copyId, title: getCopyTitle(title) };
            await callOperation(services, 'duplicateMoodboard', input);
            return copyId;
        }),
    );
};
