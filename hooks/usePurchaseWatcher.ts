import { useEffect } from 'react';

import { useIsOffline } from '@/context/connection';
import { useServices } from '@/context/services';
import { countNewCredits, formatAddedCredits } from '@/util/credits';
import { showSuccessToast } from '@/util/toasts';

/** Redeems unfinished purchases at start-up, on reconnecting, and when the store approves a pending one. */
export const usePurchaseWatcher = (): void => {
    const { billing } = useServices();
    const isOffline = useIsOffline();

    useEffect(() => {
        if (isOffline) return;
        return billing?.watchPurchases((redemptions) => {
            const credits = countNewCredits(redemptions);
            if (credits > 0) showSuccessToast(formatAddedCredits(credits));
        });
    }, [billing, isOffline]);
};
