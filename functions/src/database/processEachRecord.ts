import { error as logError } from 'firebase-functions/logger';

/** For a schedule: a failure is logged and left to the next run, so that it does not block the other records. */
export const processEachRecord = async <Item extends { id: string }>(
    records: Item[],
    processRecord: (record: Item) => Promise<void>,
): Promise<void> => {
    for (const record of records) {
        await processRecord(record).catch((error: unknown) => logError(`processing of ${record.id} failed`, error));
    }
};
