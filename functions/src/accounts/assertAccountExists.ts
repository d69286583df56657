import { DomainError } from '@/domain/errors/DomainError';

import { findRecord, type Reader } from '../database/readRecords';

/** Call it in the transaction that creates something for the user, so that it cannot race with a deletion. */
export const assertAccountExists = async (reader: Reader, userId: string): Promise<void> => {
    if ((await findRecord(reader, 'accountDeletions', userId)) !== null) {
        throw new DomainError('account_deleted', `user ${userId} has deleted their account`);
    }
};
