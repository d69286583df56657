import { DomainError } from '@/domain/errors/DomainError';
import type { Project } from '@/domain/records/project';
import { pickStoredImage, type StoredImage } from '@/domain/records/storedImage';

import { runTransaction, updateRecord, type TransactionScope } from '../database/writeRecords';
import { assertOwner, getOpenProject, getWorkspaceRecord } from '../operations/access';
import type { OperationHandler } from '../operations/types';
import { findAutomaticCover } from './findAutomaticCover';

const getProjectImage = async (scope: TransactionScope, project: Project, assetId: string): Promise<StoredImage> => {
    const asset = await getWorkspaceRecord(scope, 'assets', { workspaceId: project.workspaceId, id: assetId });
    if (asset.projectId !== project.id || asset.kind === 'video') {
        throw new DomainError('invalid_input', `asset ${assetId} is not an image of project ${project.id}`);
    }
    return pickStoredImage(asset);
};

export const setProjectCover: OperationHandler<'setProjectCover'> = ({ firestore, userId }, { assetId, ...input }) =>
    runTransaction(firestore, async (scope) => {
        const project = await getOpenProject(scope, input);
        assertOwner(project, userId);

        const cover = await (assetId === null
            ? findAutomaticCover(scope, { project })
            : getProjectImage(scope, project, assetId));
        updateRecord(scope, 'projects', { id: project.id, coverAssetId: assetId, cover, updatedAt: Date.now() });
        return null;
    });
