import { DomainError } from '@/domain/errors/DomainError';
import type { Project } from '@/domain/records/project';
import { getProjectPrefix } from '@/domain/storageKeys';

import { deleteMarkedRecord } from '../cleanup/deleteMarkedRecord';
import { deleteMatchingRecords, updateMatchingRecords } from '../database/changeMatchingRecords';
import { findRecord, listRecords } from '../database/readRecords';
import { runTransaction, updateRecord } from '../database/writeRecords';
import type { Dependencies } from '../dependencies';
import { endActiveJobs } from '../jobs/endActiveJobs';
import { deleteObjectsUnder } from '../media/deleteObjects';
import { CHILD_COLLECTION_NAMES } from './childCollections';

const LINKING_COLLECTION_NAMES = ['activityEvents', 'moodboards', 'opportunities'] as const;

/** From here on the project accepts no new child and no edit. */
const markProjectDeleting = ({ firestore }: Dependencies, projectId: string): Promise<void> =>
    runTransaction(firestore, async (scope) => {
        const project = await findRecord(scope, 'projects', projectId);
        if (project === null || project.isDeleting) return;

        const [runningJob] = await listRecords(scope, 'generationJobs', { projectId, status: 'running' });
        if (runningJob)
            throw new DomainError('project_busy', `job ${runningJob.id} is running in project ${projectId}`);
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
    await endActiveJobs(firestore, filters);
    await Promise.all([
        ...CHILD_COLLECTION_NAMES.map((name) => deleteMatchingRecords(firestore, name, filters)),
        ...LINKING_COLLECTION_NAMES.map((name) =>
            updateMatchingRecords(firestore, name, { filters, changes: { projectId: null } }),
        ),
    ]);
    await deleteObjectsUnder(objectStore, getProjectPrefix(filters));
    await deleteMarkedRecord(firestore, 'projects', project.id);
};
