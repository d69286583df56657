import { useMutation } from '@tanstack/react-query';

import { sharePrintDocument } from '@/api/actions/sharePrintDocument';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import { createOrderSheet, type OrderSheet } from '@/domain/sofas/createOrderSheet';
import { showErrorToast } from '@/util/toasts';

import type { Mutation } from './useOnlineMutation';

type OrderSheetRequest = Omit<OrderSheet, 'unitSystem'>;

/** Works offline. */
export const useShareOrderSheet = (): Mutation<OrderSheetRequest> => {
    const services = useServices();
    const { unitSystem } = useCurrentWorkspace().profile;
    return useMutation({
        mutationFn: (request: OrderSheetRequest) =>
            sharePrintDocument(services, createOrderSheet({ ...request, unitSystem })),
        networkMode: 'always',
        onError: (error) => showErrorToast(error),
    });
};
