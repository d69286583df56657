import { difference } from 'es-toolkit';

import { getWorkspaceCacheDirectory, getWorkspaceCachesDirectory } from '@/domain/devicePaths';
import type { Services } from '@/services/types';

import type { LiveQueryStore } from '../live/createLiveQueryStore';

/** Removes everything cached for a workspace that is not in `workspaceIds`, the user's confirmed memberships. */
export const purgeFormerWorkspaces = async (
    { deviceStorage, imageCache, fileExporter }: Services,
    store: LiveQueryStore,
    workspaceIds: string[],
): Promise<void> => {
    const { userId } = store;
    const cachedIds = await deviceStorage.listDirectory(getWorkspaceCachesDirectory(userId));
    const formerIds = difference(cachedIds, workspaceIds);
    if (formerIds.length === 0) return;

    formerIds.forEach(store.evictWorkspace);
    await Promise.all([imageCache.clear(), fileExporter.clear()]);
    for (const workspaceId of formerIds)
        await deviceStorage.remove(getWorkspaceCacheDirectory({ userId, workspaceId }));
};
