import { sum } from 'es-toolkit';
import fc from 'fast-check';

import { DomainError } from '@/domain/errors/DomainError';

import { handlerBackend } from '../support/backends';
import {
    createJobOwner,
    echoImage,
    failRequest,
    getBalance,
    getLedgerDeltas,
    grantConsent,
    listJobs,
    queueImageJob,
    runJob,
    withdrawConsent,
} from '../support/fixtures/jobs';
import { runOperationAs } from '../support/runOperationAs';

const STARTING_BALANCE = 6;

const STEPS = {
    create: ({ owner, photo, number }) => queueImageJob(owner, photo, { variantCount: 1 + (number % 4) }),
    succeed: ({ owner, jobId }) => runJob(owner, jobId, { editImage: echoImage }),
    fail: ({ owner, jobId }) => runJob(owner, jobId, { editImage: failRequest }),
    cancel: ({ owner, jobId }) => runOperationAs(owner, 'cancelJob', { jobId }),
    retry: ({ owner, jobId }) => runOperationAs(owner, 'retryJob', { jobId }),
    save: ({ owner, jobId }) => runOperationAs(owner, 'saveRender', { jobId, note: '' }),
    withdraw: ({ owner }) => withdrawConsent(owner),
    grant: ({ owner }) => grantConsent(owner),
};

const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(20)), { minLength: 15 });

test('after any sequence of operations the balance equals the ledger and pays for exactly the unrefunded jobs', () =>
    fc.assert(
        fc.asyncProperty(stepsArbitrary, async (steps) => {
            const { owner, photo } = await createJobOwner(handlerBackend, { creditBalance: STARTING_BALANCE });
            await queueImageJob(owner, photo, { variantCount: 2 });
            for (const [stepName, number] of steps) {
                const jobs = (await listJobs(owner)).sort((first, second) => first.createdAt - second.createdAt);
                await STEPS[stepName]({ owner, photo, number, jobId: jobs[number % jobs.length].id }).catch((error) => {
                    if (!(error instanceof DomainError)) throw error;
                });
            }

            const paidJobs = (await listJobs(owner)).filter(({ status }) => !['failed', 'canceled'].includes(status));
            const balance = await getBalance(owner);
            expect(balance).toBe(sum(await getLedgerDeltas(owner)));
            expect(balance).toBe(STARTING_BALANCE - paidJobs.length);
            expect(balance).toBeGreaterThanOrEqual(0);
        }),
        { seed: 1, numRuns: 6 },
    ));
