import { useEffect } from 'react';

import { resendWrites } from '@/api/unconfirmedWrites/sendWrites';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import { showErrorToast, showSuccessToast } from '@/util/toasts';

/** Sends the writes that showed "Saving…" when the app last closed, and reports the outcome. */
export const useUnconfirmedWrites = (): void => {
    const services = useServices();
    const { userId } = useCurrentWorkspace();

    useEffect(() => {
        resendWrites(services, userId).then((writeCount) => {
            if (writeCount > 0) showSuccessToast('Your changes from last time are saved');
        }, showErrorToast);
    }, [services, userId]);
};
