import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/util/toasts';

import type { Mutation } from './useOnlineMutation';

/** An action that also runs offline. A failure is shown as a toast. */
export const useDeviceMutation = <Variables = void, Result = void>(
    run: (variables: Variables) => Promise<Result>,
): Mutation<Variables, Result> => useMutation({ mutationFn: run, onError: (error) => showErrorToast(error) });
