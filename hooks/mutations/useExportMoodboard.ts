import { useMutation } from '@tanstack/react-query';

import { shareMoodboardPdf } from '@/api/actions/shareMoodboardPdf';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Moodboard } from '@/domain/records/moodboard';
import { showErrorToast } from '@/util/toasts';

import type { Mutation } from './useOnlineMutation';

/** Works offline when the board's images are on the device. */
export const useExportMoodboard = (): Mutation<Moodboard> => {
    const services = useServices();
    const { userId } = useCurrentWorkspace();
    return useMutation({
        mutationFn: (moodboard: Moodboard) => shareMoodboardPdf(services, { userId, moodboard }),
        onError: (error) => showErrorToast(error),
    });
};
