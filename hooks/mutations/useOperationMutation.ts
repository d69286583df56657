import { callOperation } from '@/api/callOperation';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import type { OperationInput, OperationName, OperationOutput } from '@/domain/operations/operations';

import { useOnlineMutation, type Mutation, type MutationOptions } from './useOnlineMutation';

type OperationVariables<Name extends OperationName> = Omit<OperationInput<Name>, 'workspaceId'>;

export type OperationMutation<Name extends OperationName> = Mutation<OperationVariables<Name>, OperationOutput<Name>>;

/** Runs a server operation in the open workspace. */
export const useOperationMutation = <Name extends OperationName>(
    operation: Name,
    options?: MutationOptions,
): OperationMutation<Name> => {
    const services = useServices();
    const { workspaceId } = useCurrentWorkspace();
    return useOnlineMutation(
        (variables: OperationVariables<Name>) =>
            callOperation(services, operation, { workspaceId, ...variables } as OperationInput<Name>),
        options,
    );
};
