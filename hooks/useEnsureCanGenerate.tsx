import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { fetchConsents, fetchCreditBalance } from '@/api/queries/fetchGenerationAccess';
import { getProcessorNameOptions } from '@/api/queries/jobQueries';
import { useIsOffline } from '@/context/connection';
import { useServices } from '@/context/services';
import { useOpenSheet } from '@/context/sheets';
import { useCurrentWorkspace } from '@/context/workspace';
import { DomainError } from '@/domain/errors/DomainError';
import { isConsentValid } from '@/domain/jobs/disclosures';
import type { UseType } from '@/domain/records/consent';
import ConsentSheet from '@/sheets/ConsentSheet';
import NotEnoughCreditsSheet from '@/sheets/NotEnoughCreditsSheet';
import { showErrorToast } from '@/util/toasts';

import { useConsentsQuery } from './queries/useConsentsQuery';
import { useCreditBalance } from './queries/useCreditBalance';
import { useProcessorNameQuery } from './queries/useProcessorNameQuery';

type Requirements = { creditsCost: number; useTypes: UseType[] };

/**
 * Returns a function that checks the connection, then the balance, then each consent, and tells the user what is
 * missing. It resolves to true when the job may be created. The server checks all three again.
 */
export const useEnsureCanGenerate = (): ((requirements: Requirements) => Promise<boolean>) => {
    const services = useServices();
    const queryClient = useQueryClient();
    const { userId } = useCurrentWorkspace();
    const isOffline = useIsOffline();
    const openSheet = useOpenSheet();
    // Loaded with the screen, so that the checks normally need no round trip.
    const liveBalance = useCreditBalance();
    const liveConsents = useConsentsQuery().data;
    useProcessorNameQuery();

    const ensureCredits = async (creditsCost: number): Promise<boolean> => {
        const balance = liveBalance ?? (await fetchCreditBalance(services, userId));
        if (balance >= creditsCost) return true;

        const isBuying = await openSheet<boolean>((close) => (
            <NotEnoughCreditsSheet creditsCost={creditsCost} balance={balance} onClose={close} />
        ));
        if (isBuying) router.push('/account/credits');
        return false;
    };

    const ensureConsents = async (useTypes: UseType[]): Promise<boolean> => {
        const consents = liveConsents ?? (await fetchConsents(services, userId));
        const processorName = await queryClient.fetchQuery(getProcessorNameOptions(services));
        for (const useType of useTypes) {
            const consent = consents.find((candidate) => candidate.useType === useType);
            if (isConsentValid(consent, processorName)) continue;
            if (!(await openSheet<boolean>((close) => <ConsentSheet useType={useType} onClose={close} />))) return false;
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
