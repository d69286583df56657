import { createHash } from 'node:crypto';

import type { Store } from '@/domain/records/billing';

/** Hashed, because a Google purchase token is a secret and too long for an id. */
export const getStoreRecordId = (store: Store, idInStore: string): string =>
    `${store}_${createHash('sha256').update(idInStore).digest('hex')}`;
