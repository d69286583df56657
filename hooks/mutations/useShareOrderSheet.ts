import { sharePrintDocument } from '@/api/actions/sharePrintDocument';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import { createOrderSheet, type OrderSheet } from '@/domain/sofas/createOrderSheet';

import { useDeviceMutation } from './useDeviceMutation';
import type { Mutation } from './useOnlineMutation';

type OrderSheetRequest = Omit<OrderSheet, 'unitSystem'>;

/** Works offline. */
export const useShareOrderSheet = (): Mutation<OrderSheetRequest> => {
    const services = useServices();
    const { unitSystem } = useCurrentWorkspace().profile;
    return useDeviceMutation((request: OrderSheetRequest) =>
        sharePrintDocument(services, createOrderSheet({ ...request, unitSystem })),
    );
};
