import { DomainError } from '@/domain/errors/DomainError';
import type { Project } from '@/domain/records/project';
import { getProjectPrefix } from '@/domain/storageKeys';

import { addActivityEvent } from '../activity/addActivityEvent';
import { deleteMatchingRecords, updateMatchingRecords } from '../database/changeMatchingRecords';
import { findRecord, listRecords, type Reader } from '../database/readRecords';
import { deleteRecord, runTransaction, updateRecord } from '../database/writeRecords';
import type { Dependencies } from '../dependencies';
import { cancelQueuedJobs } from '../jobs/cancelQueuedJobs';
import { deleteObjectsUnder } from '../media/deleteObjects';
import { findMembership } from '../operations/access';
import { CHILD_COLLECTION_NAMES } from './childCollections';

const LINKING_COLLECTION_NAMES = ['moodboards', 'activityEvents'] as const;

const assertNoRunningJob = async (reader: Reader, projectId: string): Promise<void> => {
    const [runningJob] = await listRecords(reader, 'generationJobs', { projectId, status: 'running' });
    if (runningJob) throw new DomainError('project_busy', `job ${runningJob.id} is running in project ${projectId}`);
};

/** From here on the project accepts no new child and no edit. */
const markProjectDeleting = ({ firestore }: Dependencies, projectId: string): Promise<void> =>
    runTransaction(firestore, async (scope) => {
        const project = await findRecord(scope, 'projects', projectId);
        if (project === null || project.isDeleting) return;
        await assertNoRunningJob(scope, projectId);
        updateRecord(scope, 'projects', { id: projectId, isDeleting: true });
    });

/**
 * Deletes a project with all its children and files, without checking who asks. Every step can be repeated, and the
 * project's own record goes last, so a run that was interrupted is finished by the next one.
 */
export const purgeProject = async (dependencies: Dependencies, project: Project): Promise<void> => {
    const { firestore, objectStore } = dependencies;
    const filters = { workspaceId: project.workspaceId, projectId: project.id };

    await markProjectDeleting(dependencies, project.id);
    await cancelQueuedJobs(firestore, filters);
    // A queued job can start between the mark and its cancellation. It must end, and be refunded, before it is removed.
    await assertNoRunningJob(dependencies, project.id);
    await Promise.all([
        ...CHILD_COLLECTION_NAMES.map((name) => deleteMatchingRecords(firestore, name, filters)),
        ...LINKING_COLLECTION_NAMES.map((name) =>
            updateMatchingRecords(firestore, name, { filters, changes: { projectId: null } }),
        ),
    ]);
    await deleteObjectsUnder(objectStore, getProjectPrefix(filters));

    await runTransaction(firestore, async (scope) => {
        const owner = await findMembership(scope, { workspaceId: project.workspaceId, userId: project.ownerId });
        if ((await findRecord(scope, 'projects', project.id)) === null) return;

        deleteRecord(scope, 'projects', project.id);
        if (owner === null) return;
        addActivityEvent(scope, {
            actor: owner,
            type: 'project_deleted',
            targetId: project.id,
            targetName: project.name,
        });
    });
};
