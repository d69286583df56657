import { DEV_PROJECT_ID } from './addresses';
import { getStackAddress, LOOPBACK_HOST } from './environment';

const WORKER_COUNT = 2;

/** The emulator takes seconds to start each worker. Signed-out calls start them before the first screen needs one. */
export const warmUpCallable = async (): Promise<void> => {
    const url = `http://${LOOPBACK_HOST}:${getStackAddress().ports.functions}/${DEV_PROJECT_ID}/us-central1/runOperation`;
    const request = { method: 'POST', headers: { 'content-type': 'application/json' }, body: '{"data":{}}' };
    await Promise.all(Array.from({ length: WORKER_COUNT }, () => fetch(url, request)));
};
