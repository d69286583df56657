import { FieldValue } from 'firebase-admin/firestore';

import type { LedgerEntry } from '@/domain/records/credits';

import { findRecord, type Reader } from '../database/readRecords';
import { createRecord, type TransactionScope } from '../database/writeRecords';

export const getCreditBalance = async (reader: Reader, userId: string): Promise<number> =>
    (await findRecord(reader, 'creditBalances', userId))?.balance ?? 0;

/** The only way a balance changes. A repeated `entry.id` fails the transaction, so no entry applies twice. */
export const addLedgerEntry = (scope: TransactionScope, entry: Omit<LedgerEntry, 'createdAt'>): void => {
    createRecord(scope, 'creditLedger', { ...entry, createdAt: Date.now() });
    scope.transaction.set(
        scope.firestore.collection('creditBalances').doc(entry.userId),
        { balance: FieldValue.increment(entry.delta) },
        { merge: true },
    );
};
