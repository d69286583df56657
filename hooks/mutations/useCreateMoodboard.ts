import { randomUUID } from 'expo-crypto';

import { createRecord } from '@/api/writeRecords';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import type { MoodboardFormValues } from '@/domain/forms/moodboardForms';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

/** Resolves to the new board's id. */
export const useCreateMoodboard = (): Mutation<MoodboardFormValues, string> => {
    const services = useServices();
    const { workspaceId, userId } = useCurrentWorkspace();
    return useOnlineMutation(async (values) => {
        const moodboard = { ...values, id: randomUUID(), workspaceId, ownerId: userId, items: [], slides: [] };
        await createRecord(services, 'moodboards', { ...moodboard, revision: 0 });
        return moodboard.id;
    });
};
