import { useEffect, useEffectEvent } from 'react';

import { resendWrites, type ConfirmOverwrite } from '@/api/unconfirmedWrites/resendWrites';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import { showErrorToast, showSuccessToast } from '@/util/toasts';

export type { ConfirmOverwrite };

/** Sends the writes that showed "Saving…" when the app last closed, and reports the outcome. */
export const useUnconfirmedWrites = (confirmOverwrite: ConfirmOverwrite): void => {
    const services = useServices();
    const { userId } = useCurrentWorkspace();
    const askUser = useEffectEvent(confirmOverwrite);

    useEffect(() => {
        resendWrites(services, userId, (laterChange) => askUser(laterChange)).then((writeCount) => {
            if (writeCount > 0) showSuccessToast('Your changes from last time are saved');
        }, showErrorToast);
    }, [services, userId]);
};
