import { router } from 'expo-router';

import { useIsOffline } from '@/context/connection';
import { useOpenSheet } from '@/context/sheets';
import { DomainError } from '@/domain/errors/DomainError';
import type { UseType } from '@/domain/records/consent';
import { useGenerationAccess } from '@/hooks/queries/useGenerationAccess';
import ConsentSheet from '@/sheets/ConsentSheet';
import NotEnoughCreditsSheet from '@/sheets/NotEnoughCreditsSheet';
import { showErrorToast } from '@/util/toasts';

export type GenerationRequirements = { creditsCost: number; useTypes: UseType[] };

/**
 * Returns a function that checks the connection, then the balance, then each consent, and tells the user what is
 * missing. It resolves to true when the job may be created. The server checks balance and consent again.
 */
export const useEnsureCanGenerate = (): ((requirements: GenerationRequirements) => Promise<boolean>) => {
    const isOffline = useIsOffline();
    const openSheet = useOpenSheet();
    const { getBalance, getMissingConsents } = useGenerationAccess();

    const ensureCredits = async (creditsCost: number): Promise<boolean> => {
        const balance = await getBalance();
        if (balance >= creditsCost) return true;

        const isBuying = await openSheet<boolean>((close) => (
            <NotEnoughCreditsSheet creditsCost={creditsCost} balance={balance} onClose={close} />
        ));
        if (isBuying) router.push('/account/credits');
        return false;
    };

    const ensureConsents = async (useTypes: UseType[]): Promise<boolean> => {
        for (const useType of await getMissingConsents(useTypes)) {
            const isAccepted = await openSheet<boolean>((close) => <ConsentSheet useType={useType} onClose={close} />);
            if (!isAccepted) return false;
        }
        return true;
    };

    return async ({ creditsCost, useTypes }) => {
        try {
            if (isOffline) throw new DomainError('offline', 'generation requested while offline');
            return (await ensureCredits(creditsCost)) && (await ensureConsents(useTypes));
        } catch (error) {
            showErrorToast(error);
            return false;
        }
    };
};
