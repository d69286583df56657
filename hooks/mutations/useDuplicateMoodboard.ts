import { useState } from 'react';

import { randomUUID } from 'expo-crypto';

import { callOperation } from '@/api/callOperation';
import { useServices } from '@/context/services';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { Moodboard } from '@/domain/records/moodboard';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

const getCopyTitle = (title: string): string => {
    const copyTitle = `${title} copy`;
    return copyTitle.length <= MAX_NAME_LENGTH ? copyTitle : title;
};

/** Resolves to the copy's id, which stays the same until an attempt succeeds. */
export const useDuplicateMoodboard = (): Mutation<Moodboard, string> => {
    const services = useServices();
    const [copyId, setCopyId] = useState(() => randomUUID());
    return useOnlineMutation(async ({ workspaceId, id, title }) => {
        const input = { workspaceId, moodboardId: id, copyId, title: getCopyTitle(title) };
        await callOperation(services, 'duplicateMoodboard', input);
        setCopyId(randomUUID());
        return copyId;
    });
};
