import { readFile } from 'node:fs/promises';

import { subHours } from 'date-fns/subHours';

import type { CollectionName, RecordOf } from '@/domain/collections';
import { getMembershipId, type Membership } from '@/domain/records/membership';
import type { StoredImage } from '@/domain/records/storedImage';
import { runTransaction, setRecord } from '@/functions/src/database/writeRecords';
import type { Dependencies } from '@/functions/src/dependencies';
import { storeImage } from '@/functions/src/media/storeImage';

import { SEED_WORKSPACE_ID, type SeedAccount } from './accounts';

export type SeedContext = Pick<Dependencies, 'auth' | 'firestore' | 'objectStore'>;

export const getTimeHoursAgo = (hourCount: number): number => subHours(Date.now(), hourCount).getTime();

export const getTimeDaysAgo = (dayCount: number): number => getTimeHoursAgo(dayCount * 24);

export const getSeedMembership = ({ userId, name, role }: SeedAccount): Membership => ({
    id: getMembershipId({ workspaceId: SEED_WORKSPACE_ID, userId }),
    workspaceId: SEED_WORKSPACE_ID,
    userId,
    memberName: name,
    role,
    createdAt: getTimeDaysAgo(90),
});

export const saveRecords = <Name extends CollectionName>(
    { firestore }: Pick<SeedContext, 'firestore'>,
    collectionName: Name,
    records: RecordOf<Name>[],
): Promise<void> =>
    runTransaction(firestore, async (scope) => records.forEach((record) => setRecord(scope, collectionName, record)));

/** `fileName` is relative to dev/seed/media. */
export const storeSeedImage = async (
    { objectStore }: Pick<SeedContext, 'objectStore'>,
    { fileName, keyPrefix }: { fileName: string; keyPrefix: string },
): Promise<StoredImage> =>
    storeImage(objectStore, { keyPrefix, masterBytes: await readFile(`dev/seed/media/${fileName}`) });
