import { isEqual } from 'es-toolkit';
import { doc, onSnapshot, type Firestore, type Timestamp } from 'firebase/firestore';

import type { DirectWrite } from './unconfirmedWriteFiles';

/** A change on the server that an unconfirmed update from `editedAt` would replace. */
export type LaterChange = { recordName: string; editedAt: number };

type ServerFields = Record<string, unknown> & {
    createdAt: Timestamp;
    updatedAt?: Timestamp;
    name?: string;
    title?: string;
};

/** Waits for a connection and for this device's queued writes. Resolves to undefined if the document is unreadable. */
const waitForServerFields = (
    firestore: Firestore,
    { collectionName, fields }: DirectWrite,
): Promise<ServerFields | undefined> =>
    new Promise((resolve) => {
        const unsubscribe = onSnapshot(
            doc(firestore, collectionName, fields.id),
            { includeMetadataChanges: true },
            (snapshot) => {
                if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
                unsubscribe();
                resolve(snapshot.data() as ServerFields | undefined);
            },
            () => resolve(undefined),
        );
    });

/** `updates` are the unconfirmed updates of one document, oldest first. */
export const findLaterChange = async (firestore: Firestore, updates: DirectWrite[]): Promise<LaterChange | null> => {
    const [firstUpdate] = updates;
    if (!firstUpdate) return null;
    const serverFields = await waitForServerFields(firestore, firstUpdate);
    if (!serverFields?.updatedAt) return null;

    const { updatedAt, createdAt, title, name = '' } = serverFields;
    // A document that was created by a resent write is newer than its updates, but has not changed.
    const hasChangedSince = updatedAt.toMillis() > firstUpdate.editedAt && !updatedAt.isEqual(createdAt);
    const { id, ...changes } = Object.fromEntries(updates.flatMap(({ fields }) => Object.entries(fields)));
    const isAlreadyStored = Object.entries(changes).every(([key, value]) => isEqual(serverFields[key], value));
    return hasChangedSince && !isAlreadyStored ? { recordName: title ?? name, editedAt: firstUpdate.editedAt } : null;
};
