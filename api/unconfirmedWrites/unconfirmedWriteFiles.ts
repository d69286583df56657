import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { COLLECTION_NAMES } from '@/domain/collections';
import { getUserDirectory } from '@/domain/devicePaths';
import { idSchema, timestampSchema } from '@/domain/records/fields';
import type { DeviceStorage } from '@/services/types';

import type { DeviceFile } from '../deviceFiles';

const directWriteSchema = z.object({
    kind: z.enum(['create', 'update']),
    collectionName: z.enum(COLLECTION_NAMES),
    fields: z.looseObject({ id: idSchema }),
    editedAt: timestampSchema,
});

export type DirectWrite = z.infer<typeof directWriteSchema>;

const getDirectory = (userId: string): string => `${getUserDirectory(userId)}/unconfirmed-writes`;

const getWriteFile = (userId: string, fileName: string): DeviceFile<DirectWrite> => ({
    path: `${getDirectory(userId)}/${fileName}`,
    formatVersion: 1,
    schema: directWriteSchema,
});

let lastWriteTime = 0;

/** Each name starts with a later time than the one before it, so that the files sort in the order of their writes. */
export const createWriteFile = (userId: string): DeviceFile<DirectWrite> => {
    lastWriteTime = Math.max(Date.now(), lastWriteTime + 1);
    return getWriteFile(userId, `${lastWriteTime}-${randomUUID()}.json`);
};

/** Oldest first. */
export const listWriteFiles = async (
    deviceStorage: DeviceStorage,
    userId: string,
): Promise<DeviceFile<DirectWrite>[]> =>
    (await deviceStorage.listDirectory(getDirectory(userId))).sort().map((fileName) => getWriteFile(userId, fileName));
