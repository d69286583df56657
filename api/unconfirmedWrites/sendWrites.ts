import type { CollectionName } from '@/domain/collections';
import { DomainError } from '@/domain/errors/DomainError';
import type { Services } from '@/services/types';

import { readCacheFile, writeDeviceFile } from '../deviceFiles';
import { createRecord, updateRecord, type RecordFields } from '../writeRecords';
import { createWriteFile, listWriteFiles, type DirectWrite } from './unconfirmedWriteFiles';

type StoredWrite = { path: string; write: DirectWrite };

const isSignedIn = ({ firebase }: Services, userId: string): boolean => firebase.auth.currentUser?.uid === userId;

/** Removes the write's file when the server has answered. */
const sendStoredWrite = async (services: Services, userId: string, { path, write }: StoredWrite): Promise<void> => {
    const writeRecord = write.kind === 'create' ? createRecord : updateRecord;
    try {
        await writeRecord(services, write.collectionName, write.fields);
    } finally {
        // The refusal of a write that was sent after the user's sign-in ended is not final.
        if (isSignedIn(services, userId)) await services.deviceStorage.remove(path).catch(console.warn);
    }
};

/** Firestore's queue is in memory, so the write also stays in a file until the server answers. */
export const sendWrite = async <Name extends CollectionName>(
    services: Services,
    userId: string,
    write: { kind: DirectWrite['kind']; collectionName: Name; fields: RecordFields<Name> },
): Promise<void> => {
    const file = createWriteFile(userId);
    // A full disk must not stop a save that the server can take.
    await writeDeviceFile(services.deviceStorage, file, write).catch(console.warn);
    await sendStoredWrite(services, userId, { path: file.path, write });
};

/** Sends the writes that an earlier run left unanswered, in their order. Resolves to the count of saved ones. */
export const resendWrites = async (services: Services, userId: string): Promise<number> => {
    const storedWrites: StoredWrite[] = [];
    for (const file of await listWriteFiles(services.deviceStorage, userId)) {
        const write = await readCacheFile(services.deviceStorage, file);
        if (write !== null) storedWrites.push({ path: file.path, write });
    }

    // All are queued at once, so that they precede every write of this run.
    const results = await Promise.allSettled(storedWrites.map((stored) => sendStoredWrite(services, userId, stored)));
    if (!isSignedIn(services, userId)) return 0;

    const refusal = results.find((result) => result.status === 'rejected');
    if (refusal) throw new DomainError('earlier_write_refused', 'a resent write failed', { cause: refusal.reason });
    return results.length;
};
