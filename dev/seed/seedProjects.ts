import type { Asset } from '@/domain/records/asset';
import { pickStoredImage } from '@/domain/records/storedImage';
import { getProjectPrefix } from '@/domain/storageKeys';
import { addActivityEvent } from '@/functions/src/activity/addActivityEvent';
import { getRecord } from '@/functions/src/database/readRecords';
import { runTransaction, setRecord } from '@/functions/src/database/writeRecords';
import { addVersion } from '@/functions/src/projects/addVersion';

import { SEED_WORKSPACE_ID } from './accounts';
import { SEED_PROJECTS, type SeedProject, type SeedVersion } from './projects';
import { getSeedMembership, getTimeDaysAgo, getTimeHoursAgo, storeSeedImage, type SeedContext } from './seedContext';

const seedVersion = async (
    context: SeedContext,
    { id, photo, fileName, author, note, prompt, hoursAgo }: SeedVersion & { id: string; photo: Asset },
): Promise<void> => {
    const image = await storeSeedImage(context, { fileName, keyPrefix: `${getProjectPrefix(photo)}assets/${id}/` });
    await runTransaction(context.firestore, async (scope) =>
        addVersion(scope, {
            id,
            project: await getRecord(scope, 'projects', photo.projectId),
            author: getSeedMembership(author),
            image,
            sourceAssetId: photo.id,
            sourceImage: pickStoredImage(photo),
            sourceScanId: null,
            parentVersionId: null,
            restoredFromNumber: null,
            jobId: null,
            prompt,
            note,
            createdAt: getTimeHoursAgo(hoursAgo),
        }),
    );
};

const seedProject = async (context: SeedContext, project: SeedProject): Promise<void> => {
    const { id: projectId, name, owner, client } = project;
    const createdAt = getTimeDaysAgo(project.daysAgo);
    const ownedFields = { workspaceId: SEED_WORKSPACE_ID, ownerId: owner.userId, createdAt };
    const photoId = `${projectId}-photo`;
    const image = await storeSeedImage(context, {
        fileName: project.photoFileName,
        keyPrefix: `${getProjectPrefix({ workspaceId: SEED_WORKSPACE_ID, projectId })}assets/${photoId}/`,
    });
    const photo: Asset = {
        ...image,
        ...ownedFields,
        id: photoId,
        projectId,
        kind: 'photo',
        sourceScanId: null,
        durationSeconds: null,
    };

    await runTransaction(context.firestore, async (scope) => {
        setRecord(scope, 'clients', { ...client, ...ownedFields, isDeleting: false, updatedAt: createdAt });
        setRecord(scope, 'projects', {
            ...ownedFields,
            id: projectId,
            name,
            status: 'active',
            clientId: client.id,
            coverAssetId: null,
            cover: image,
            latestVersionNumber: 0,
            isDeleting: false,
            updatedAt: createdAt,
        });
        setRecord(scope, 'assets', photo);
        const event = { actor: getSeedMembership(owner), targetName: name, projectId };
        addActivityEvent(scope, { ...event, type: 'project_created', targetId: projectId, createdAt });
        addActivityEvent(scope, { ...event, type: 'photo_added', targetId: photoId, createdAt: createdAt + 60_000 });
    });
    for (const [index, version] of project.versions.entries()) {
        await seedVersion(context, { ...version, id: `${projectId}-v${index + 1}`, photo });
    }
};

export const seedProjects = async (context: SeedContext): Promise<void> => {
    await Promise.all(SEED_PROJECTS.map((project) => seedProject(context, project)));
};
