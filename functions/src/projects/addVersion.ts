import type { Membership } from '@/domain/records/membership';
import type { Project } from '@/domain/records/project';
import type { StoredImage } from '@/domain/records/storedImage';
import type { Version } from '@/domain/records/version';

import { addActivityEvent } from '../activity/addActivityEvent';
import { createRecord, updateRecord, type TransactionScope } from '../database/writeRecords';

type VersionOptions = {
    /** Must have been read in this transaction: that read serializes the version numbers. */
    project: Project;
    author: Membership;
    image: StoredImage;
    sourceScanId: string | null;
    originalImage?: StoredImage | null;
    createdAt?: number;
} & Pick<
    Version,
    'id' | 'sourceAssetId' | 'sourceImage' | 'parentVersionId' | 'restoredFromNumber' | 'jobId' | 'prompt' | 'note'
>;

/** Adds a render asset and version number max + 1, both with the id `id`. */
export const addVersion = (
    scope: TransactionScope,
    { project, author, image, sourceScanId, originalImage = null, createdAt = Date.now(), ...fields }: VersionOptions,
): Version => {
    const childFields = { workspaceId: project.workspaceId, projectId: project.id, ownerId: author.userId, createdAt };
    const version: Version = {
        ...fields,
        ...childFields,
        image,
        originalImage,
        sourceScanId,
        number: project.latestVersionNumber + 1,
        assetId: fields.id,
        authorId: author.userId,
        authorName: author.memberName,
    };

    createRecord(scope, 'assets', {
        ...image,
        ...childFields,
        id: version.assetId,
        kind: 'render',
        sourceScanId,
        durationSeconds: null,
    });
    createRecord(scope, 'versions', version);
    updateRecord(scope, 'projects', {
        id: project.id,
        latestVersionNumber: version.number,
        cover: project.coverAssetId === null ? image : project.cover,
        updatedAt: createdAt,
    });
    addActivityEvent(scope, {
        actor: author,
        type: version.restoredFromNumber === null ? 'version_saved' : 'version_restored',
        targetId: version.id,
        targetName: project.name,
        detail: String(version.number),
        projectId: project.id,
        createdAt,
    });
    return version;
};
