import { useQueryClient } from '@tanstack/react-query';

import { fetchConsents, fetchCreditBalance } from '@/api/queries/fetchGenerationAccess';
import { getProcessorNameOptions } from '@/api/queries/jobQueries';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import { isConsentValid } from '@/domain/jobs/disclosures';
import type { UseType } from '@/domain/records/consent';

import { useConsentsQuery } from './useConsentsQuery';
import { useCreditBalance } from './useCreditBalance';
import { useProcessorNameQuery } from './useProcessorNameQuery';

type GenerationAccess = {
    getBalance: () => Promise<number>;
    getMissingConsents: (useTypes: UseType[]) => Promise<UseType[]>;
};

/** Loads with the screen, so that the answers normally need no round trip. What has not loaded yet is fetched. */
export const useGenerationAccess = (): GenerationAccess => {
    const services = useServices();
    const queryClient = useQueryClient();
    const { userId } = useCurrentWorkspace();
    const liveBalance = useCreditBalance();
    const liveConsents = useConsentsQuery().data;
    useProcessorNameQuery();

    return {
        getBalance: async () => liveBalance ?? fetchCreditBalance(services, userId),
        getMissingConsents: async (useTypes) => {
            const consents = liveConsents ?? (await fetchConsents(services, userId));
            const processorName = await queryClient.fetchQuery(getProcessorNameOptions(services));
            const validConsents = consents.filter((consent) => isConsentValid(consent, processorName));
            return useTypes.filter((useType) => !validConsents.some((consent) => consent.useType === useType));
        },
    };
};
