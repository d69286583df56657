import { z } from 'zod';

import { getRecordSchema, type CollectionName } from '@/domain/collections';
import { getCacheDirectory, getWorkspaceCacheDirectory } from '@/domain/devicePaths';

import type { DeviceFile } from '../deviceFiles';
import { getQueryName, type LiveRecord, type RecordPage, type RecordQuery } from './recordQuery';

export const getQueryDirectory = (userId: string, workspaceId: string | null): string =>
    `${workspaceId === null ? getCacheDirectory(userId) : getWorkspaceCacheDirectory({ userId, workspaceId })}/queries`;

export const getPageFile = <Name extends CollectionName>(
    collectionName: Name,
    path: string,
): DeviceFile<RecordPage<Name>> => ({
    path,
    formatVersion: 1,
    schema: z.object({
        records: z.array(getRecordSchema(collectionName) as z.ZodType<LiveRecord<Name>>),
        isComplete: z.boolean(),
        receivedAt: z.number(),
        tail: z.object({ startIndex: z.int(), receivedAt: z.number() }).optional(),
    }),
});

/** The device file that holds the last result that the server confirmed for `query`. */
export const getQueryFile = <Name extends CollectionName>(
    userId: string,
    query: RecordQuery<Name>,
): DeviceFile<RecordPage<Name>> =>
    getPageFile(query.collectionName, `${getQueryDirectory(userId, query.workspaceId)}/${getQueryName(query)}.json`);
