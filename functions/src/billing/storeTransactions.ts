import type { StoreTransaction } from '@/domain/records/billing';
import type { LedgerReason } from '@/domain/records/credits';

import { addLedgerEntry } from '../credits/ledger';
import { findRecord } from '../database/readRecords';
import { setRecord, type TransactionScope } from '../database/writeRecords';

type TransactionChange = { before: StoreTransaction; changes: Partial<StoreTransaction>; reason: LedgerReason };

/** A transaction that has not been reported yet is returned as one that grants nothing. */
export const getStoreTransaction = async (scope: TransactionScope, id: string): Promise<StoreTransaction> =>
    (await findRecord(scope, 'storeTransactions', id)) ?? {
        id,
        userId: null,
        credits: 0,
        isRefunded: false,
        refundChangedAt: null,
        ledgerEntryCount: 0,
    };

const getNetCredits = ({ credits, isRefunded }: StoreTransaction): number => (isRefunded ? 0 : credits);

/** Writes the change and the ledger entry for the difference it makes, so reports give one balance in any order. */
export const changeStoreTransaction = (
    scope: TransactionScope,
    { before, changes, reason }: TransactionChange,
): void => {
    const after = { ...before, ...changes };
    const delta = getNetCredits(after) - getNetCredits(before);
    if (delta !== 0 && after.userId !== null) {
        after.ledgerEntryCount += 1;
        const id = `${after.id}_${after.ledgerEntryCount}`;
        addLedgerEntry(scope, { id, userId: after.userId, delta, reason, jobId: null });
    }
    setRecord(scope, 'storeTransactions', after);
};
