import { groupBy, Mutex, partition, sum } from 'es-toolkit';

import { DomainError } from '@/domain/errors/DomainError';
import type { Services } from '@/services/types';

import { readCacheFile } from '../deviceFiles';
import { findLaterChange, type LaterChange } from './findLaterChange';
import { isSignedIn, sendStoredWrite, type StoredWrite } from './sendWrite';
import { listWriteFiles } from './unconfirmedWriteFiles';

/** Resolves to true to send the edit, false to discard it, or undefined to keep it for the next start. */
export type ConfirmOverwrite = (laterChange: LaterChange) => Promise<boolean | undefined>;

type Resend = { services: Services; userId: string; confirmOverwrite: ConfirmOverwrite };

const readStoredWrites = async ({ deviceStorage }: Services, userId: string): Promise<StoredWrite[]> => {
    const storedWrites: StoredWrite[] = [];
    for (const file of await listWriteFiles(deviceStorage, userId)) {
        const write = await readCacheFile(deviceStorage, file);
        if (write !== null) storedWrites.push({ path: file.path, write });
    }
    return storedWrites;
};

const sendInOrder = async ({ services, userId }: Resend, storedWrites: StoredWrite[]): Promise<number> => {
    await Promise.all(storedWrites.map((storedWrite) => sendStoredWrite(services, userId, storedWrite)));
    return storedWrites.length;
};

/** Sends the updates of one document, after asking if they would replace a later change. */
const resendUpdates = async (resend: Resend, updates: StoredWrite[]): Promise<number> => {
    const { services, userId, confirmOverwrite } = resend;
    const laterChange = await findLaterChange(
        services.firebase.firestore,
        updates.map(({ write }) => write),
    );
    // Another user may have signed in while the device waited for a connection.
    if (!isSignedIn(services, userId)) return 0;

    const shouldSend = laterChange === null || (await confirmOverwrite(laterChange));
    if (shouldSend === false) await Promise.all(updates.map(({ path }) => services.deviceStorage.remove(path)));
    return shouldSend ? sendInOrder(resend, updates) : 0;
};

const askOneAtATime = (confirmOverwrite: ConfirmOverwrite): ConfirmOverwrite => {
    const mutex = new Mutex();
    return async (laterChange) => {
        await mutex.acquire();
        return confirmOverwrite(laterChange).finally(() => mutex.release());
    };
};

/** Sends the writes that an earlier run left unanswered. Resolves to the count of saved ones. */
export const resendWrites = async (
    services: Services,
    userId: string,
    confirmOverwrite: ConfirmOverwrite,
): Promise<number> => {
    const resend = { services, userId, confirmOverwrite: askOneAtATime(confirmOverwrite) };
    const storedWrites = await readStoredWrites(services, userId);
    const [creations, updates] = partition(storedWrites, ({ write }) => write.kind === 'create');
    const updatesByDocument = groupBy(updates, ({ write }) => `${write.collectionName}/${write.fields.id}`);

    // Creations are queued first, since an update may refer to a new record.
    const results = await Promise.allSettled([
        sendInOrder(resend, creations),
        ...Object.values(updatesByDocument).map((documentUpdates) => resendUpdates(resend, documentUpdates)),
    ]);
    if (!isSignedIn(services, userId)) return 0;

    const refusal = results.find((result) => result.status === 'rejected');
    if (refusal) throw new DomainError('earlier_write_refused', 'a resent write failed', { cause: refusal.reason });
    return sum(results.map((result) => (result.status === 'fulfilled' ? result.value : 0)));
};
