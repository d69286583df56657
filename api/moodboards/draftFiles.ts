import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { getUserDirectory } from '@/domain/devicePaths';
import { moodboardContentSchema } from '@/domain/records/moodboard';
import type { DeviceStorage } from '@/services/types';

import { readCacheFile, type DeviceFile } from '../deviceFiles';

const draftSchema = z.object({ baseRevision: z.int(), content: moodboardContentSchema });

/** Changes that the server has not confirmed, and the revision that they were made on. */
export type MoodboardDraft = z.infer<typeof draftSchema>;

export const getDraftDirectory = (userId: string, moodboardId: string): string =>
    `${getUserDirectory(userId)}/moodboard-drafts/${moodboardId}`;

const getDraftFile = (path: string): DeviceFile<MoodboardDraft> => ({ path, formatVersion: 1, schema: draftSchema });

/**
 * Takes over a draft that an earlier editor left in `directory`, or names a new file. Tabs share their storage, so
 * each editor has its own file, and one that saves cannot remove the draft of another.
 */
export const openDraftFile = async (
    deviceStorage: DeviceStorage,
    directory: string,
): Promise<{ file: DeviceFile<MoodboardDraft>; draft: MoodboardDraft | null }> => {
    for (const fileName of await deviceStorage.listDirectory(directory)) {
        const file = getDraftFile(`${directory}/${fileName}`);
        const draft = await readCacheFile(deviceStorage, file);
        if (draft !== null) return { file, draft };
    }
    return { file: getDraftFile(`${directory}/${randomUUID()}.json`), draft: null };
};
