import type { OperationInput } from '@/domain/operations/operations';

import { useCallConsentedOperation } from './useCallConsentedOperation';
import { useOnlineMutation, type Mutation, type MutationOptions } from './useOnlineMutation';

export const useSetConsent = (options?: MutationOptions): Mutation<OperationInput<'setConsent'>, null> => {
    const callConsentedOperation = useCallConsentedOperation();
    return useOnlineMutation((input) => callConsentedOperation('setConsent', input), options);
};
