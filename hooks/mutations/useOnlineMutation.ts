import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useIsOffline } from '@/context/connection';
import { useLiveQueryStore } from '@/context/liveQueries';
import { DomainError, getErrorCode } from '@/domain/errors/DomainError';
import { showErrorToast } from '@/util/toasts';

export type Mutation<Variables = void, Result = void> = UseMutationResult<Result, Error, Variables>;

export type MutationOptions = {
    /** The caller shows `error` itself, so no toast appears. */
    isErrorInline?: boolean;
};

/** A write that is refused at once with "Needs internet" when offline. A refused write also reloads the lists. */
export const useOnlineMutation = <Variables = void, Result = void>(
    run: (variables: Variables) => Promise<Result>,
    { isErrorInline = false }: MutationOptions = {},
): Mutation<Variables, Result> => {
    const isOffline = useIsOffline();
    const store = useLiveQueryStore();

    return useMutation({
        mutationFn: async (variables: Variables) => {
            if (isOffline) throw new DomainError('offline', 'write attempted while offline');
            return run(variables);
        },
        onError: (error) => {
            if (!isErrorInline) showErrorToast(error);
            if (getErrorCode(error) === 'permission_denied') store.restartListeners();
        },
    });
};
