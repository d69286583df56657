import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';

import { UPLOADS_PREFIX } from '@/domain/storageKeys';

import type { Dependencies } from '../dependencies';
import { deleteObjects } from './deleteObjects';
import type { ObjectStore } from './ObjectStore';

/** An upload is committed seconds after it ends, and a retry uploads again, so none this old is still needed. */
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

export const deleteAbandonedUploads = async (objectStore: ObjectStore, now: number): Promise<void> => {
    const uploads = await objectStore.list(UPLOADS_PREFIX);
    const abandonedKeys = uploads
        .filter(({ modifiedAt }) => now - modifiedAt > ABANDONED_AFTER_MS)
        .map(({ key }) => key);
    await deleteObjects(objectStore, abandonedKeys);
};

export const createUploadCleanupSchedule = (getDependencies: () => Dependencies): ScheduleFunction =>
    onSchedule({ schedule: 'every 6 hours', timeoutSeconds: 540 }, () =>
        deleteAbandonedUploads(getDependencies().objectStore, Date.now()),
    );
