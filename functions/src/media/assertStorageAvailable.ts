import { sum } from 'es-toolkit';
import { AggregateField, type Firestore } from 'firebase-admin/firestore';

import type { CollectionWith } from '@/domain/collections';
import { DomainError } from '@/domain/errors/DomainError';
import { MAX_STORED_BYTES } from '@/domain/photos/limits';

import { buildQuery } from '../database/readRecords';

const METERED_COLLECTIONS: CollectionWith<{ ownerId: string; byteSize: number }>[] = ['assets', 'moodboards', 'scans'];

/** Sums the records themselves, so no counter has to follow deletions and changes of owner. */
const getStoredByteCount = async (firestore: Firestore, ownerId: string): Promise<number> => {
    const snapshots = await Promise.all(
        METERED_COLLECTIONS.map((collectionName) =>
            buildQuery(firestore, collectionName, { ownerId })
                .aggregate({ byteCount: AggregateField.sum('byteSize') })
                .get(),
        ),
    );
    return sum(snapshots.map((snapshot) => snapshot.data().byteCount));
};

/** Throws `storage_full` unless the user has room for `addedByteCount` more bytes. Call it outside a transaction. */
export const assertStorageAvailable = async (
    { firestore, userId }: { firestore: Firestore; userId: string },
    addedByteCount = 0,
): Promise<void> => {
    const byteCount = (await getStoredByteCount(firestore, userId)) + addedByteCount;
    if (byteCount > MAX_STORED_BYTES) {
        throw new DomainError('storage_full', `user ${userId} would store ${byteCount} of ${MAX_STORED_BYTES} bytes`);
    }
};
