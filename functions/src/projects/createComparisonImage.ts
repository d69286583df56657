import { DomainError } from '@/domain/errors/DomainError';
import { getComparison } from '@/domain/projects/versions';
import { getProjectPrefix } from '@/domain/storageKeys';

import { getOpenProject, getWorkspaceRecord } from '../operations/access';
import type { OperationHandler } from '../operations/types';
import { renderComparison } from './renderComparison';

/** Versions never change, so each pair is rendered once and kept with its project. */
export const createComparisonImage: OperationHandler<'createComparisonImage'> = async (context, input) => {
    const { objectStore } = context;
    const { workspaceId, versionId, otherVersionId } = input;
    const version = await getWorkspaceRecord(context, 'versions', { workspaceId, id: versionId });
    const otherVersion =
        otherVersionId === null
            ? null
            : await getWorkspaceRecord(context, 'versions', { workspaceId, id: otherVersionId });
    if (otherVersion !== null && otherVersion.projectId !== version.projectId) {
        throw new DomainError('invalid_input', `versions ${versionId} and ${otherVersionId} are in different projects`);
    }

    const storageKey = `${getProjectPrefix(version)}comparisons/${version.number}-${otherVersion?.number ?? 'source'}.jpg`;
    if ((await objectStore.getByteSize(storageKey)) === null) {
        const bytes = await renderComparison(objectStore, getComparison(version, otherVersion));
        await objectStore.write(storageKey, bytes, 'image/jpeg');
    }
    // Checked after the write, because a deletion that began meanwhile may already have listed the project's files.
    await getOpenProject(context, version).catch(async (error: unknown) => {
        await objectStore.delete(storageKey);
        throw error;
    });
    return { storageKey };
};
