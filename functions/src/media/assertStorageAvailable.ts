import { sum } from 'es-toolkit';
import { AggregateField, type Firestore, type Query } from 'firebase-admin/firestore';

import type { CollectionWith } from '@/domain/collections';
import { DomainError } from '@/domain/errors/DomainError';
import { MAX_STORED_BYTES } from '@/domain/photos/limits';

import { buildQuery, listRecords } from '../database/readRecords';

const METERED_COLLECTIONS: CollectionWith<{ ownerId: string; byteSize: number }>[] = ['assets', 'moodboards', 'scans'];

const sumField = async (query: Query, fieldPath: string): Promise<number> =>
    (await query.aggregate({ total: AggregateField.sum(fieldPath) }).get()).data().total;

/** A job keeps its owner, who cannot delete it after leaving its workspace, so only current workspaces count. */
const getUnsavedResultByteCount = async (firestore: Firestore, ownerId: string): Promise<number> => {
    const memberships = await listRecords({ firestore }, 'memberships', { userId: ownerId });
    if (memberships.length === 0) return 0;

    const filters = { ownerId, resultAssetId: null, workspaceId: memberships.map(({ workspaceId }) => workspaceId) };
    return sumField(buildQuery(firestore, 'generationJobs', filters), 'resultImage.byteSize');
};

/** A restored version has its own asset, but shares the files of the version that it restores. */
const getRestoredByteCount = (firestore: Firestore, ownerId: string): Promise<number> =>
    sumField(buildQuery(firestore, 'versions', { ownerId }).where('restoredFromNumber', '>', 0), 'image.byteSize');

/** Sums the records themselves, so no counter has to follow deletions and changes of owner. */
const getStoredByteCount = async (firestore: Firestore, ownerId: string): Promise<number> => {
    const [restoredByteCount, ...byteCounts] = await Promise.all([
        getRestoredByteCount(firestore, ownerId),
        getUnsavedResultByteCount(firestore, ownerId),
        ...METERED_COLLECTIONS.map((name) => sumField(buildQuery(firestore, name, { ownerId }), 'byteSize')),
    ]);
    return sum(byteCounts) - restoredByteCount;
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
