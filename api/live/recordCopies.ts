import { compact, maxBy } from 'es-toolkit';

import type { CollectionName } from '@/domain/collections';

import { readCacheFile } from '../deviceFiles';
import { getScopeKey, type LiveQueryScope, type LiveState } from './liveQueryOptions';
import { getPageFile, getQueryDirectory } from './queryFile';
import type { DocumentQuery, LiveRecord, RecordPage } from './recordQuery';

/** What one page said about a record. `record` is null when the server reported that it does not exist. */
export type RecordCopy<Name extends CollectionName> = { record: LiveRecord<Name> | null; receivedAt: number };

const findCopy = <Name extends CollectionName>(page: RecordPage<Name>, id: string): RecordCopy<Name> | undefined => {
    const index = page.records.findIndex((record) => record.id === id);
    const record = page.records[index];
    const { receivedAt } = page.tail !== undefined && index >= page.tail.startIndex ? page.tail : page;
    return record && { record, receivedAt };
};

/** The copies of a record in the pages that are in memory. */
export const findLoadedCopies = <Name extends CollectionName>(
    { queryClient, userId }: LiveQueryScope,
    { collectionName, workspaceId, id }: DocumentQuery<Name>,
): RecordCopy<Name>[] =>
    compact(
        queryClient
            .getQueriesData<LiveState<Name>>({
                queryKey: [...getScopeKey(userId, workspaceId), 'live', collectionName],
            })
            .map(([, state]) => state?.page && findCopy(state.page, id)),
    );

/** The copies of a record in the device's list files. It reads every list of the collection, so use it only offline. */
export const readListedCopies = async <Name extends CollectionName>(
    { deviceStorage, userId }: LiveQueryScope,
    { collectionName, workspaceId, id }: DocumentQuery<Name>,
): Promise<RecordCopy<Name>[]> => {
    const directory = getQueryDirectory(userId, workspaceId);
    const listFileName = new RegExp(`^${collectionName}(\\.json$|--(?!id-))`);
    const fileNames = (await deviceStorage.listDirectory(directory)).filter((name) => listFileName.test(name));
    const copies = await Promise.all(
        fileNames.map(async (fileName) => {
            const page = await readCacheFile(deviceStorage, getPageFile(collectionName, `${directory}/${fileName}`));
            return page && findCopy(page, id);
        }),
    );
    return compact(copies);
};

/** Undefined when there is no copy. Of two equally recent copies, the first wins. */
export const selectLatestRecord = <Name extends CollectionName>(
    copies: RecordCopy<Name>[],
): LiveRecord<Name> | null | undefined => maxBy(copies, ({ receivedAt }) => receivedAt)?.record;
