import { logger } from 'firebase-functions/v2';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';

import { listRecords } from '../database/readRecords';
import type { Dependencies } from '../dependencies';
import { completeMemberRemovals } from '../teams/completeMemberRemovals';
import { completeAccountDeletion } from './deleteAccount';

/** Completes account deletions and member removals that were interrupted. One failed deletion does not stop the rest. */
export const resumeCleanups = async (dependencies: Dependencies): Promise<void> => {
    for (const { id } of await listRecords(dependencies, 'accountDeletions', { isComplete: false })) {
        await completeAccountDeletion(dependencies, id).catch((error: unknown) =>
            logger.error(`Deletion of user ${id} is still incomplete`, error),
        );
    }
    await completeMemberRemovals(dependencies.firestore, {});
};

export const createCleanupSchedule = (getDependencies: () => Dependencies): ScheduleFunction =>
    onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 540 }, () => resumeCleanups(getDependencies()));
