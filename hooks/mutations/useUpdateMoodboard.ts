import { updateRecord } from '@/api/writeRecords';
import { useServices } from '@/context/services';
import type { MoodboardFormValues } from '@/domain/forms/moodboardForms';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

/** Changes a board's title or project. Its content is saved by the editor store. */
export const useUpdateMoodboard = (): Mutation<{ id: string } & Partial<MoodboardFormValues>> => {
    const services = useServices();
    return useOnlineMutation((changes) => updateRecord(services, 'moodboards', changes));
};
