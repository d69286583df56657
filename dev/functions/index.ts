import { createFunctions } from '@/functions/src/createFunctions';

import { createFakeDependencies } from './createFakeDependencies';

module.exports = createFunctions(createFakeDependencies);
