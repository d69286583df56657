import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';

import type { CollectionName, RecordFilters, RecordOf } from '@/domain/collections';

import { completeAccountDeletion } from '../accounts/completeAccountDeletion';
import { purgeClient } from '../clients/deleteClient';
import { processEachRecord } from '../database/processEachRecord';
import { listValidRecords } from '../database/readRecords';
import type { Dependencies } from '../dependencies';
import { purgeProject } from '../projects/purgeProject';
import { completeMemberRemoval } from '../teams/completeMemberRemovals';
import { completeFileDeletions } from './fileDeletions';

/** Completes every deletion and member removal that was interrupted. */
export const resumeCleanups = async (dependencies: Dependencies): Promise<void> => {
    const { firestore } = dependencies;
    const resumeEach = async <Name extends CollectionName>(
        collectionName: Name,
        filters: RecordFilters<Name>,
        complete: (record: RecordOf<Name>) => Promise<void>,
    ): Promise<void> => processEachRecord(await listValidRecords(firestore, collectionName, filters), complete);

    await completeFileDeletions(dependencies, await listValidRecords(firestore, 'fileDeletions', {}));
    await resumeEach('accountDeletions', { isComplete: false }, ({ id }) => completeAccountDeletion(dependencies, id));
    await resumeEach('memberRemovals', {}, (removal) => completeMemberRemoval(firestore, removal));
    await resumeEach('projects', { isDeleting: true }, (project) => purgeProject(dependencies, project));
    await resumeEach('clients', { isDeleting: true }, (client) => purgeClient(firestore, client));
};

export const createCleanupSchedule = (getDependencies: () => Dependencies): ScheduleFunction =>
    onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 540, memory: '512MiB' }, () =>
        resumeCleanups(getDependencies()),
    );
