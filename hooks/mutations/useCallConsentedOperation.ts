import { useQueryClient } from '@tanstack/react-query';

import { callOperation } from '@/api/callOperation';
import { PROCESSOR_NAME_QUERY_KEY } from '@/api/queries/jobQueries';
import { useServices } from '@/context/services';
import { getErrorCode } from '@/domain/errors/DomainError';
import type { OperationInput, OperationName, OperationOutput } from '@/domain/operations/operations';

type CallOperation = <Name extends OperationName>(
    operation: Name,
    input: OperationInput<Name>,
) => Promise<OperationOutput<Name>>;

/** Calls an operation that checks consent. A refusal can mean that the processor changed, so its name is refetched. */
export const useCallConsentedOperation = (): CallOperation => {
    const services = useServices();
    const queryClient = useQueryClient();

    return async (operation, input) => {
        try {
            return await callOperation(services, operation, input);
        } catch (error) {
            if (['consent_required', 'disclosure_outdated'].includes(getErrorCode(error))) {
                void queryClient.invalidateQueries({ queryKey: PROCESSOR_NAME_QUERY_KEY });
            }
            throw error;
        }
    };
};
