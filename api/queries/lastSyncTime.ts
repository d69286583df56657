import { getCacheDirectory } from '@/domain/devicePaths';
import { timestampSchema } from '@/domain/records/fields';

import type { DeviceFile } from '../deviceFiles';

export const getLastSyncTimeFile = (userId: string): DeviceFile<number> => ({
    path: `${getCacheDirectory(userId)}/last-sync-time.json`,
    formatVersion: 1,
    schema: timestampSchema,
});
