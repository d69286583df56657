import { getMembershipId } from '@/domain/records/membership';
import { getProjectPrefix } from '@/domain/storageKeys';

import { SEED_ACCOUNTS } from './accounts';
import { getTimeDaysAgo, saveRecords, storeSeedImage, type SeedContext } from './seedContext';

const WORKSPACE_ID = 'vidal-hospitality';
const PROJECT_ID = 'hotel-mirador';

/** The first workspace's designer is the admin here, and its admin is a designer. */
export const seedSecondWorkspace = async (context: SeedContext): Promise<void> => {
    const { admin: guest, designer: owner } = SEED_ACCOUNTS;
    const createdAt = getTimeDaysAgo(18);
    const ownedFields = { workspaceId: WORKSPACE_ID, ownerId: owner.userId, createdAt };
    const photoId = `${PROJECT_ID}-photo`;
    const image = await storeSeedImage(context, {
        fileName: 'rooms/dining-site.jpg',
        keyPrefix: `${getProjectPrefix({ workspaceId: WORKSPACE_ID, projectId: PROJECT_ID })}assets/${photoId}/`,
    });

    await saveRecords(context, 'workspaces', [
        { id: WORKSPACE_ID, ownerId: owner.userId, name: 'Vidal Hospitality', currency: 'GBP', createdAt },
    ]);
    await saveRecords(
        context,
        'memberships',
        [owner, guest].map(({ userId, name }) => ({
            id: getMembershipId({ workspaceId: WORKSPACE_ID, userId }),
            workspaceId: WORKSPACE_ID,
            userId,
            memberName: name,
            role: userId === owner.userId ? 'admin' : 'designer',
            createdAt,
        })),
    );
    await saveRecords(context, 'projects', [
        {
            ...ownedFields,
            id: PROJECT_ID,
            name: 'Hotel Mirador',
            status: 'active',
            clientId: null,
            coverAssetId: null,
            cover: image,
            latestVersionNumber: 0,
            isDeleting: false,
            updatedAt: createdAt,
        },
    ]);
    await saveRecords(context, 'assets', [
        {
            ...image,
            ...ownedFields,
            id: photoId,
            projectId: PROJECT_ID,
            kind: 'photo',
            sourceScanId: null,
            durationSeconds: null,
        },
    ]);
};
