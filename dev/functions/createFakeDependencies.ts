import type { ExternalDependencies } from '@/functions/src/dependencies';

import { getFileServerConfig } from '../fileServer/config';
import { createFakeObjectStore } from './createFakeObjectStore';

export const createFakeDependencies = (): ExternalDependencies => ({
    objectStore: createFakeObjectStore(getFileServerConfig()),
});
