import { useServices } from '@/context/services';
import type { PickedPhoto } from '@/services/types';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

/** Refused offline, before the user spends time choosing photos that could not be uploaded. */
export const usePickPhotos = (): Mutation<void, PickedPhoto[]> => {
    const { photoImporter } = useServices();
    return useOnlineMutation(() => photoImporter.pickPhotos());
};
