import { createFakeAiProcessor } from '@/dev/functions/createFakeAiProcessor';
import { createFakeDependencies } from '@/dev/functions/createFakeDependencies';
import { connectAdmin } from '@/dev/stack/connectAdmin';

/** A job that a test creates through a handler stays queued until the test calls `runGenerationJob`. */
const dependencies = {
    ...createFakeDependencies(),
    aiProcessor: createFakeAiProcessor(0),
    jobQueue: { enqueue: async () => {} },
};

/** The project that the app and the emulated functions use. Every test creates its own users and workspaces in it. */
export const appBackend = { ...connectAdmin(), ...dependencies };

/** A project without triggers, for tests that call the server's handlers directly. */
export const handlerBackend = { ...connectAdmin('demo-lintel-handlers'), ...dependencies };
