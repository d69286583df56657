import { createFakeDependencies } from '@/dev/functions/createFakeDependencies';
import { connectAdmin } from '@/dev/stack/connectAdmin';
import { createHttpAiProcessor } from '@/functions/src/ai/createHttpAiProcessor';
import { DEFAULT_CLIENT_LIMITS } from '@/functions/src/ai/createProcessorClient';

import { buildProcessorSettings } from '../support/startMockProcessor';

/** The server's dependencies with the production processor adapter, pointed at the run's mock. */
export const createFaultBackend = (projectId, processorUrl) => ({
    ...connectAdmin(projectId),
    ...createFakeDependencies(),
    aiProcessor: createHttpAiProcessor(buildProcessorSettings(processorUrl), {
        ...DEFAULT_CLIENT_LIMITS,
        backoffMs: 20,
    }),
});
