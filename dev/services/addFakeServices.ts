import type { Services } from '@/services/types';

import { createFakeMediaStore } from './createFakeMediaStore';

export const addFakeServices = (services: Services): Services => ({
    ...services,
    mediaStore: createFakeMediaStore(services),
});
