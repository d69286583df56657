import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { callOperation } from './callOperation';

const REPLY_DELAY_MS = 120_000;

let app;

beforeEach(() => {
    app = initializeApp({ projectId: 'demo-lintel' });
    jest.useFakeTimers();
    jest.spyOn(globalThis, 'fetch').mockImplementation(
        () => new Promise((resolve) => setTimeout(() => resolve(Response.json({ result: null })), REPLY_DELAY_MS)),
    );
});

afterEach(async () => {
    jest.useRealTimers();
    jest.restoreAllMocks();
    await deleteApp(app);
});

/** Resolves to the result, or to the error code. */
const callSlowServer = async (operation) => {
    const backend = { firebase: { functions: getFunctions(app) }, deviceClass: 'tablet' };
    const outcome = callOperation(backend, operation, {}).catch(({ code }) => code);
    await jest.advanceTimersByTimeAsync(REPLY_DELAY_MS);
    return outcome;
};

test('waits two minutes for the deletion of a project', async () => {
    expect(await callSlowServer('deleteProject')).toBeNull();
});

test('reports the server as unreachable when a short operation takes two minutes', async () => {
    expect(await callSlowServer('cancelJob')).toBe('unreachable');
});
