import { createFunctions } from '@/functions/src/createFunctions';

import { createFakeDependencies } from './createFakeDependencies';

// Two at a time, so that queued jobs can be seen.
module.exports = createFunctions(createFakeDependencies, { maxConcurrentJobCount: 2 });
