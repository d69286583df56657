import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';

/** Sends the headers and the first half of the body, and then closes the connection. */
const sendHalfOfBody = async (url, { method, headers, body }) => {
    const request = sendHttpRequest(url, { method, headers: { ...headers, 'Content-Length': body.length } });
    await new Promise((resolve) => request.write(body.subarray(0, body.length / 2), resolve));
    await once(request.destroy(), 'error');
};

/** For each moment at which a connection can drop, what the server has received by then. */
const PARTIAL_SENDS = {
    'before it arrives': async () => {},
    midway: (_sendRequest, url, request) => sendHalfOfBody(url, request),
    'before its reply': (sendRequest, url, request) => sendRequest(url, request),
};

/** A step is the name of an operation, an Auth endpoint such as "accounts:signUp", or "PUT" for an upload. */
const isStep = (step, url, request) =>
    request?.method === step || String(url).includes(`/${step}?`) || String(request?.body).includes(`"${step}"`);

/**
 * Fails `failureCount` requests of `step` at `moment`, after letting `skipCount` through, or until `jest.restoreAllMocks`.
 * Resolves when the first one fails.
 */
export const interruptRequests = (step, moment, { skipCount = 0, failureCount = 1 } = {}) => {
    const sendRequest = globalThis.fetch;
    let matchCount = 0;
    let reportFailure;
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
        if (!isStep(step, url, request)) return sendRequest(url, request);
        matchCount += 1;
        if (matchCount <= skipCount || matchCount > skipCount + failureCount) return sendRequest(url, request);

        await PARTIAL_SENDS[moment](sendRequest, url, request);
        reportFailure();
        throw new TypeError('Network request failed');
    });
    return new Promise((resolve) => (reportFailure = resolve));
};

/** Every `[step, moment, skipCount]` at which a write that consists of `steps` can be interrupted. */
export const listInterruptions = (steps) =>
    steps.flatMap((step, index) =>
        Object.keys(PARTIAL_SENDS)
            .filter((moment) => step === 'PUT' || moment !== 'midway')
            .map((moment) => [step, moment, steps.slice(0, index).filter((earlier) => earlier === step).length]),
    );
