import { Mutex } from 'es-toolkit';

import { grantConsent, withdrawConsent } from '../support/fixtures/jobs';

/** Changes one user's consent, one change at a time, and knows since when it has certainly been withdrawn. */
export const createConsentTracker = (user) => {
    const mutex = new Mutex();
    let withdrawalTime = Infinity;

    const runExclusively = async (run) => {
        await mutex.acquire();
        await run().finally(() => mutex.release());
    };

    return {
        grant: () =>
            runExclusively(async () => {
                withdrawalTime = Infinity;
                await grantConsent(user);
            }),
        withdraw: () =>
            runExclusively(async () => {
                await withdrawConsent(user);
                withdrawalTime = Math.min(withdrawalTime, performance.now());
            }),
        isWithdrawnSince: (time) => withdrawalTime <= time,
    };
};
