import { z } from 'zod';

import { getRecordSchema, type CollectionName } from '@/domain/collections';
import { getCacheDirectory, getWorkspaceCacheDirectory } from '@/domain/devicePaths';

import type { DeviceFile } from '../deviceFiles';
import { getQueryName, type LiveRecord, type RecordPage, type RecordQuery } from './recordQuery';

/** The device file that holds the last result that the server confirmed for `query`. */
export const getQueryFile = <Name extends CollectionName>(
    userId: string,
    query: RecordQuery<Name>,
): DeviceFile<RecordPage<Name>> => {
    const { workspaceId } = query;
    const directory =
        workspaceId === null ? getCacheDirectory(userId) : getWorkspaceCacheDirectory({ userId, workspaceId });
    const recordSchema = getRecordSchema(query.collectionName) as z.ZodType<LiveRecord<Name>>;
    return {
        path: `${directory}/queries/${getQueryName(query)}.json`,
        formatVersion: 1,
        schema: z.object({ records: z.array(recordSchema), isComplete: z.boolean() }),
    };
};
