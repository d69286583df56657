import type { Connectivity } from '@/services/types';

export const createBrowserConnectivity = (): Connectivity => ({
    subscribe: (listener) => {
        const subscription = new AbortController();
        const reportState = (): void => listener(navigator.onLine);
        window.addEventListener('online', reportState, subscription);
        window.addEventListener('offline', reportState, subscription);
        reportState();
        return () => subscription.abort();
    },
});
