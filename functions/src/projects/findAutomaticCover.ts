import type { Project } from '@/domain/records/project';
import { pickStoredImage, type StoredImage } from '@/domain/records/storedImage';

import { buildQuery, listRecords, parseSnapshot } from '../database/readRecords';
import type { TransactionScope } from '../database/writeRecords';

/** The cover of a project whose owner chose none: its latest version, or else its first photo. */
export const findAutomaticCover = async (
    scope: TransactionScope,
    { project, excludedAssetId }: { project: Project; excludedAssetId?: string },
): Promise<StoredImage | null> => {
    const { workspaceId, id: projectId, latestVersionNumber } = project;
    const [latestVersion] = await listRecords(scope, 'versions', { projectId, number: latestVersionNumber });
    if (latestVersion !== undefined) return latestVersion.image;

    const photoQuery = buildQuery(scope.firestore, 'assets', { workspaceId, projectId, kind: 'photo' });
    const { docs } = await scope.transaction.get(photoQuery.orderBy('createdAt').limit(2));
    const firstPhoto = docs.find(({ id }) => id !== excludedAssetId);
    return firstPhoto ? pickStoredImage(parseSnapshot('assets', firstPhoto)) : null;
};
