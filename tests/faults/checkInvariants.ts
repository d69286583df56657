import { countBy, sumBy, uniqBy } from 'es-toolkit';

import { isJobActive } from '@/domain/records/generationJob';
import { listRecords } from '@/functions/src/database/readRecords';

import { JOBS_PER_USER, TEAM_COUNT, USERS_PER_TEAM } from './runFaultScenario';

/** Prints the outcome of a fault scenario and one line per invariant. Resolves to whether they all hold. */
export const checkInvariants = async ({ backend, faultCounts, receivedRequests }) => {
    const [jobs, balances, ledger, versions] = await Promise.all(
        ['generationJobs', 'creditBalances', 'creditLedger', 'versions'].map((name) => listRecords(backend, name, {})),
    );
    const sumEntries = (isIncluded) => sumBy(ledger.filter(isIncluded), ({ delta }) => delta);
    const succeededJobs = jobs.filter(({ status }) => status === 'succeeded');
    const canceledJobIds = jobs.filter(({ status }) => status === 'canceled').map(({ id }) => id);

    const invariants = {
        'every kind of fault was injected': Object.values(faultCounts).every((count) => count > 0),
        'every job was created': jobs.length === TEAM_COUNT * USERS_PER_TEAM * JOBS_PER_USER,
        'every job ends': !jobs.some(isJobActive),
        'every balance equals its ledger': balances.every(
            ({ id, balance }) => balance === sumEntries(({ userId }) => userId === id),
        ),
        'only succeeded jobs are paid for': jobs.every(
            ({ id, status }) => sumEntries(({ jobId }) => jobId === id) === (status === 'succeeded' ? -1 : 0),
        ),
        'every result is saved once': versions.length === succeededJobs.length,
        'no version number repeats':
            uniqBy(versions, ({ projectId, number }) => `${projectId}/${number}`).length === versions.length,
        'nothing is sent without consent': !receivedRequests.some(({ isWithoutConsent }) => isWithoutConsent),
        'no canceled job is sent': !receivedRequests.some(({ jobId }) => canceledJobIds.includes(jobId)),
        'no job runs twice': !receivedRequests.some(({ isAfterFinalReply }) => isAfterFinalReply),
    };

    console.table({
        ...faultCounts,
        processorRequests: receivedRequests.length,
        ...countBy(jobs, ({ status, errorCode }) => (errorCode === null ? status : `${status}: ${errorCode}`)),
    });
    for (const [name, isHeld] of Object.entries(invariants)) console.log(`${isHeld ? 'ok    ' : 'FAILED'} ${name}`);
    const failedCount = Object.values(invariants).filter((isHeld) => !isHeld).length;
    console.log(`${Object.keys(invariants).length - failedCount} passed, ${failedCount} failed`);
    return failedCount === 0;
};
