import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { CollectionName, RecordOf } from '@/domain/collections';
import { convertTimestamps } from '@/domain/records/fields';

export type TransactionScope = { firestore: Firestore; transaction: Transaction };

/** Twice the SDK's default, since many requests can contend for one balance or one project. */
const MAX_TRANSACTION_ATTEMPTS = 10;

/**
 * A transaction that loses a lock during a read can fail with this message in place of ABORTED, and the SDK does not
 * retry it. It has committed nothing.
 */
const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

export const runTransaction = async <Result>(
    firestore: Firestore,
    run: (scope: TransactionScope) => Promise<Result>,
): Promise<Result> => {
    for (let attemptCount = 1; ; attemptCount++) {
        try {
            return await firestore.runTransaction((transaction) => run({ firestore, transaction }), {
                maxAttempts: MAX_TRANSACTION_ATTEMPTS,
            });
        } catch (error) {
            const isClosed = String(error).includes(CLOSED_TRANSACTION_MESSAGE);
            if (!isClosed || attemptCount === MAX_TRANSACTION_ATTEMPTS) throw error;
        }
    }
};

/** Converts record fields to their stored form: without `id`, and with Firestore timestamps. */
export const serializeFields = ({ id, ...fields }: { id?: string }): Record<string, unknown> =>
    convertTimestamps(fields, (value) => (typeof value === 'number' ? Timestamp.fromMillis(value) : value));

/** Fails the transaction if the record already exists. */
export const createRecord = <Name extends CollectionName>(
    { firestore, transaction }: TransactionScope,
    collectionName: Name,
    record: RecordOf<Name>,
): void => {
    transaction.create(firestore.collection(collectionName).doc(record.id), serializeFields(record));
};

export const setRecord = <Name extends CollectionName>(
    { firestore, transaction }: TransactionScope,
    collectionName: Name,
    record: RecordOf<Name>,
): void => {
    transaction.set(firestore.collection(collectionName).doc(record.id), serializeFields(record));
};

export const updateRecord = <Name extends CollectionName>(
    { firestore, transaction }: TransactionScope,
    collectionName: Name,
    changes: { id: string } & Partial<RecordOf<Name>>,
): void => {
    transaction.update(firestore.collection(collectionName).doc(changes.id), serializeFields(changes));
};

export const deleteRecord = (
    { firestore, transaction }: TransactionScope,
    collectionName: CollectionName,
    id: string,
): void => {
    transaction.delete(firestore.collection(collectionName).doc(id));
};
