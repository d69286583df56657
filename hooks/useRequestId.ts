import { useRef } from 'react';

import { isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

type RunWithRequestId = <Result>(variables: unknown, run: (requestId: string) => Promise<Result>) => Promise<Result>;

/** Repeating a failed request with equal `variables` reuses its id, because the server may have committed it. */
export const useRequestId = (): RunWithRequestId => {
    const unconfirmedRef = useRef<{ variables: unknown; requestId: string } | null>(null);

    return async (variables, run) => {
        const unconfirmed = unconfirmedRef.current;
        const isRepeat = unconfirmed !== null && isEqual(unconfirmed.variables, variables);
        const requestId = isRepeat ? unconfirmed.requestId : randomUUID();
        unconfirmedRef.current = { variables, requestId };
        const result = await run(requestId);
        unconfirmedRef.current = null;
        return result;
    };
};
