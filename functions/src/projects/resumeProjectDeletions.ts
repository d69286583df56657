import { error as logError } from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';

import { listRecords } from '../database/readRecords';
import type { Dependencies } from '../dependencies';
import { purgeProject } from './purgeProject';

/** Finishes the deletions that were interrupted. One that fails again does not hold up the others. */
export const resumeProjectDeletions = async (dependencies: Dependencies): Promise<void> => {
    for (const project of await listRecords(dependencies, 'projects', { isDeleting: true })) {
        await purgeProject(dependencies, project).catch((error: unknown) =>
            logError(`Deletion of project ${project.id} did not finish`, error),
        );
    }
};

export const createProjectDeletionSchedule = (getDependencies: () => Dependencies): ScheduleFunction =>
    onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 540 }, () => resumeProjectDeletions(getDependencies()));
