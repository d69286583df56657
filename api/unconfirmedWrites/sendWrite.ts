import type { CollectionName } from '@/domain/collections';
import type { Services } from '@/services/types';

import { writeDeviceFile } from '../deviceFiles';
import { createRecord, updateRecord, type RecordFields } from '../writeRecords';
import { createWriteFile, type DirectWrite } from './unconfirmedWriteFiles';

export type StoredWrite = { path: string; write: DirectWrite };

export const isSignedIn = ({ firebase }: Services, userId: string): boolean =>
    firebase.auth.currentUser?.uid === userId;

/** Removes the write's file when the server has answered. */
export const sendStoredWrite = async (
    services: Services,
    userId: string,
    { path, write }: StoredWrite,
): Promise<void> => {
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
    change: { kind: DirectWrite['kind']; collectionName: Name; fields: RecordFields<Name> },
): Promise<void> => {
    const write = { ...change, editedAt: Date.now() };
    const file = createWriteFile(userId);
    // A full disk must not stop a save that the server can take.
    await writeDeviceFile(services.deviceStorage, file, write).catch(console.warn);
    await sendStoredWrite(services, userId, { path: file.path, write });
};
