import { setTimeout as delay } from 'node:timers/promises';

import { getStackAddress } from '@/dev/stack/environment';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 15_000;

/** Returns a function that waits until `page` has had no call or download in flight for `idleTimeMs`. */
export const trackMediaRequests = (page) => {
    const { functions, files } = getStackAddress().ports;
    const pendingRequests = new Set();
    let lastActivityTime = Date.now();

    const endRequest = (request) => {
        if (pendingRequests.delete(request)) lastActivityTime = Date.now();
    };
    page.on('request', (request) => {
        if ([functions, files].includes(Number(new URL(request.url()).port))) pendingRequests.add(request);
    });
    page.on('requestfinished', endRequest);
    page.on('requestfailed', endRequest);

    return async (idleTimeMs) => {
        const deadline = Date.now() + TIMEOUT_MS;
        lastActivityTime = Date.now();
        while (Date.now() < deadline && (pendingRequests.size > 0 || Date.now() - lastActivityTime < idleTimeMs)) {
            await delay(POLL_INTERVAL_MS);
        }
    };
};
