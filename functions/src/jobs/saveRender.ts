import { DomainError } from '@/domain/errors/DomainError';

import { runTransaction, updateRecord } from '../database/writeRecords';
import { getMembership, getOpenProject } from '../operations/access';
import type { OperationHandler } from '../operations/types';
import { addVersion } from '../projects/addVersion';
import { findOriginalImage } from '../projects/findOriginalImage';
import { getOwnJob } from './getOwnJob';

/** Saves a job's result as the project's next version. Repeating it returns the same version. */
export const saveRender: OperationHandler<'saveRender'> = ({ firestore, userId }, { workspaceId, jobId, note }) =>
    runTransaction(firestore, async (scope) => {
        const job = await getOwnJob(scope, { workspaceId, jobId, userId });
        if (job.versionNumber !== null) return { versionId: jobId, versionNumber: job.versionNumber };

        const [sourceAssetId] = job.inputAssetIds;
        if (job.type !== 'image' || job.resultImage === null || sourceAssetId === undefined) {
            throw new DomainError('job_has_no_result', `${job.type} job ${jobId} has status ${job.status}`);
        }
        const [project, author, originalImage] = await Promise.all([
            getOpenProject(scope, job),
            getMembership(scope, { workspaceId, userId }),
            findOriginalImage(scope, sourceAssetId),
        ]);
        const version = addVersion(scope, {
            id: jobId,
            jobId,
            project,
            author,
            note,
            image: job.resultImage,
            prompt: job.prompt,
            sourceAssetId,
            sourceImage: job.sourceImage,
            originalImage,
            sourceScanId: job.sourceScanId,
            parentVersionId: job.parentVersionId,
            restoredFromNumber: null,
        });
        updateRecord(scope, 'generationJobs', {
            id: jobId,
            resultAssetId: version.assetId,
            versionNumber: version.number,
        });
        return { versionId: version.id, versionNumber: version.number };
    });
