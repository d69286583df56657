import { useEffect, useRef } from 'react';

import { useIsOffline } from '@/context/connection';

/** A drop of the connection can be too short to count as offline, so a failure is also retried at this interval. */
const RETRY_INTERVAL_MS = 20_000;

/** While `hasFailed` is true, calls `retry` as soon as the connection returns. `retry` must keep its identity. */
export const useRetryOnReconnect = (hasFailed: boolean, retry: () => void): void => {
    const isOffline = useIsOffline();
    const wasOfflineRef = useRef(isOffline);

    useEffect(() => {
        const hasReconnected = wasOfflineRef.current && !isOffline;
        wasOfflineRef.current = isOffline;
        if (!hasFailed || isOffline) return;
        if (hasReconnected) retry();
        const timer = setInterval(retry, RETRY_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [hasFailed, isOffline, retry]);
};
