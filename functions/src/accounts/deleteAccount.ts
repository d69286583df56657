import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { DomainError } from '@/domain/errors/DomainError';
import { MAX_SIGN_IN_AGE_MINUTES } from '@/domain/teams/limits';

import { listRecords } from '../database/readRecords';
import { runTransaction, setRecord, updateRecord } from '../database/writeRecords';
import type { OperationHandler } from '../operations/types';
import { closeAccount } from './closeAccount';

/** Replies once the account is closed. Setting `isClosed` starts `completeAccountDeletion`, which does the rest. */
export const deleteAccount: OperationHandler<'deleteAccount'> = async (context) => {
    const { firestore, userId, signedInAt = 0 } = context;
    const signInAgeMinutes = differenceInMinutes(Date.now(), signedInAt);
    if (signInAgeMinutes >= MAX_SIGN_IN_AGE_MINUTES) {
        throw new DomainError('recent_sign_in_required', `user ${userId} signed in ${signInAgeMinutes} minutes ago`);
    }

    await runTransaction(firestore, async (scope) => {
        const [job] = await listRecords(scope, 'generationJobs', { ownerId: userId, status: 'running' });
        if (job) throw new DomainError('account_has_running_job', `job ${job.id} of user ${userId} is running`);
        setRecord(scope, 'accountDeletions', { id: userId, isClosed: false, isComplete: false, createdAt: Date.now() });
    });
    await closeAccount(context, userId);
    await runTransaction(firestore, async (scope) =>
        updateRecord(scope, 'accountDeletions', { id: userId, isClosed: true }),
    );
    return null;
};
