import { compact, orderBy } from 'es-toolkit';
import { z } from 'zod';

import { getUserDirectory } from '@/domain/devicePaths';
import { DomainError } from '@/domain/errors/DomainError';
import { idSchema, timestampSchema } from '@/domain/records/fields';
import { draftContentSchema, EMPTY_DRAFT, isDraftEmpty, type DraftContent } from '@/domain/studio/draft';
import type { DeviceStorage } from '@/services/types';

import { readDeviceFile, writeDeviceFile, type DeviceFile } from '../deviceFiles';

const FORMAT_VERSION = 1;
const FILE_EXTENSION = '.json';

const savedDraftSchema = z.object({ assetId: idSchema, updatedAt: timestampSchema, draft: draftContentSchema });

export type SavedDraft = z.infer<typeof savedDraftSchema>;
export type DraftScope = { deviceStorage: DeviceStorage; userId: string; workspaceId: string };

const getDraftsDirectory = ({ userId, workspaceId }: DraftScope): string =>
    `${getUserDirectory(userId)}/drafts/${workspaceId}`;

const getDraftFile = (scope: DraftScope, assetId: string): DeviceFile<SavedDraft> => ({
    path: `${getDraftsDirectory(scope)}/${assetId}${FILE_EXTENSION}`,
    formatVersion: FORMAT_VERSION,
    schema: savedDraftSchema,
});

/** Resolves to an empty draft when the asset has none. An unreadable file rejects, and is left in place. */
export const readDraft = async (scope: DraftScope, assetId: string): Promise<DraftContent> => {
    const file = getDraftFile(scope, assetId);
    try {
        return (await readDeviceFile(scope.deviceStorage, file))?.draft ?? EMPTY_DRAFT;
    } catch (error) {
        throw new DomainError('draft_unreadable', `draft file ${file.path} is unreadable`, { cause: error });
    }
};

/** An empty draft has no file. */
export const writeDraft = async (scope: DraftScope, assetId: string, draft: DraftContent): Promise<void> => {
    const file = getDraftFile(scope, assetId);
    try {
        if (isDraftEmpty(draft)) await scope.deviceStorage.remove(file.path);
        else await writeDeviceFile(scope.deviceStorage, file, { assetId, updatedAt: Date.now(), draft });
    } catch (error) {
        throw new DomainError('draft_not_saved', `could not write draft file ${file.path}`, { cause: error });
    }
};

/** Newest first. An unreadable draft is left out here, and reported when its image is opened. */
export const listDrafts = async (scope: DraftScope): Promise<SavedDraft[]> => {
    const fileNames = await scope.deviceStorage.listDirectory(getDraftsDirectory(scope));
    const results = await Promise.allSettled(
        fileNames.map((name) =>
            readDeviceFile(scope.deviceStorage, getDraftFile(scope, name.replace(FILE_EXTENSION, ''))),
        ),
    );
    const drafts = compact(results.map((result) => (result.status === 'fulfilled' ? result.value : null)));
    return orderBy(drafts, ['updatedAt'], ['desc']);
};
