import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 200;

/** Polls `getValue` until it resolves to something truthy, and resolves to that. */
export const waitUntil = async (getValue) => {
    const deadline = Date.now() + TIMEOUT_MS;
    while (Date.now() < deadline) {
        const value = await getValue();
        if (value) return value;
        await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`${getValue} was still falsy after ${TIMEOUT_MS} ms`);
};
