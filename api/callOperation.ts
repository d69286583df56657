import { httpsCallable } from 'firebase/functions';

import type { OperationInput, OperationName, OperationOutput } from '@/domain/operations/operations';
import { getOperationTimeoutMs } from '@/domain/operations/timeouts';
import type { Backend } from '@/services/types';

import { throwDomainError } from './convertFirebaseError';

export const callOperation = async <Name extends OperationName>(
    { firebase, deviceClass }: Backend,
    operation: Name,
    input: OperationInput<Name>,
): Promise<OperationOutput<Name>> => {
    const runOperation = httpsCallable<unknown, OperationOutput<Name>>(firebase.functions, 'runOperation', {
        timeout: getOperationTimeoutMs(operation),
    });
    const { data } = await runOperation({ operation, deviceClass, input }).catch(throwDomainError);
    return data;
};
