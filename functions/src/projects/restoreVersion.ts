import { pick } from 'es-toolkit';

import { DomainError } from '@/domain/errors/DomainError';

import { findRecord } from '../database/readRecords';
import { runTransaction } from '../database/writeRecords';
import { getMembership, getOpenProject, getWorkspaceRecord } from '../operations/access';
import type { OperationHandler } from '../operations/types';
import { addVersion } from './addVersion';

/** The new version shares the old one's files. They never change, and go only with the whole project. */
export const restoreVersion: OperationHandler<'restoreVersion'> = async (context, input) => {
    const { workspaceId, versionId, newVersionId } = input;
    const version = await getWorkspaceRecord(context, 'versions', { workspaceId, id: versionId });

    return runTransaction(context.firestore, async (scope) => {
        const project = await getOpenProject(scope, version);
        const author = await getMembership(scope, { workspaceId, userId: context.userId });

        if ((await findRecord(scope, 'assets', newVersionId)) !== null) {
            const existingVersion = await findRecord(scope, 'versions', newVersionId);
            if (existingVersion?.authorId !== author.userId || existingVersion.parentVersionId !== versionId) {
                throw new DomainError('invalid_input', `newVersionId ${newVersionId} is already in use`);
            }
            return { number: existingVersion.number };
        }

        const { number } = addVersion(scope, {
            ...pick(version, ['image', 'sourceAssetId', 'sourceImage', 'sourceScanId', 'jobId', 'prompt', 'note']),
            originalImage: version.originalImage,
            id: newVersionId,
            project,
            author,
            parentVersionId: version.id,
            restoredFromNumber: version.number,
        });
        return { number };
    });
};
