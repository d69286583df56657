import { shareMoodboardPdf } from '@/api/actions/shareMoodboardPdf';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Moodboard } from '@/domain/records/moodboard';

import { useDeviceMutation } from './useDeviceMutation';
import type { Mutation } from './useOnlineMutation';

/** Works offline when the board's images are on the device. */
export const useExportMoodboard = (): Mutation<Moodboard> => {
    const services = useServices();
    const { userId } = useCurrentWorkspace();
    return useDeviceMutation((moodboard: Moodboard) => shareMoodboardPdf(services, { userId, moodboard }));
};
