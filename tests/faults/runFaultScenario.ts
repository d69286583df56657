import { createHash, randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { getRecord } from '@/functions/src/database/readRecords';
import { sweepJobs } from '@/functions/src/jobs/sweepJobs';

import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { listJobs } from '../support/fixtures/jobs';
import { createPhoto, createProject } from '../support/fixtures/projects';
import { buildImageReply, startMockProcessor } from '../support/startMockProcessor';
import { createConsentTracker } from './createConsentTracker';
import { createWorkerPool } from './createWorkerPool';
import { createFaultBackend } from './faultBackend';
import { saveResults, simulateUser } from './simulateUser';

export const TEAM_COUNT = 5;
export const USERS_PER_TEAM = 4;
export const JOBS_PER_USER = 25;

const REQUESTS_PER_KILL = 80;
const MINUTE_MS = 60_000;

/** Returns the same sequence of numbers from 0 to 1 on every run. */
const createSeededRandom = () => {
    let callCount = 0;
    return () => createHash('sha256').update(String(callCount++)).digest().readUInt32BE() / 2 ** 32;
};

/** A team shares one project, so that its saves contend for version numbers. */
const createTeam = async (backend) => {
    const options = { creditBalance: JOBS_PER_USER };
    const admin = await createAdmin(backend, options);
    const teammates = await Promise.all(range(USERS_PER_TEAM - 1).map(() => createTeammate(admin, options)));
    const photo = await createPhoto(admin, await createProject(admin), { fileName: 'materials/oak.jpg' });
    return [admin, ...teammates].map((user) => ({ user, photo, consent: createConsentTracker(user) }));
};

/** Resolves to the backend that holds the outcome, the faults that were injected, and what the processor received. */
export const runFaultScenario = async (addCleanup) => {
    const getRandom = createSeededRandom();
    const faultCounts = { lostEnqueues: 0, duplicateDeliveries: 0, killedWorkers: 0, withdrawalsMidRequest: 0 };
    const receivedRequests = [];
    /** By job: a time before the consent check that precedes its next request. */
    const earliestCheckTimes = new Map();
    const answeredJobIds = new Set();

    const chooseReply = async (form, consent) => {
        if (receivedRequests.length % REQUESTS_PER_KILL === 0) workerPool.killWorker(faultCounts.killedWorkers++);
        const roll = getRandom();
        if (roll < 0.03) {
            faultCounts.withdrawalsMidRequest++;
            await consent.withdraw();
        }
        if (roll < 0.15) return { status: 500 };
        if (roll < 0.2) return { status: 429, headers: { 'retry-after-ms': '50' } };

        answeredJobIds.add(form.get('prompt'));
        if (roll < 0.25) return { status: 400 };
        return buildImageReply(Buffer.from(roll < 0.3 ? 'not an image' : await form.get('image').arrayBuffer()));
    };

    const processor = await startMockProcessor(async ({ form }) => {
        const jobId = form.get('prompt');
        const { ownerId } = await getRecord(backend, 'generationJobs', jobId);
        const { consent } = actors.find(({ user }) => user.userId === ownerId);
        receivedRequests.push({
            jobId,
            isWithoutConsent: consent.isWithdrawnSince(earliestCheckTimes.get(jobId)),
            isAfterFinalReply: answeredJobIds.has(jobId),
        });
        const reply = await chooseReply(form, consent);
        earliestCheckTimes.set(jobId, performance.now());
        return reply;
    });
    addCleanup(async () => processor.stop());

    const projectId = `demo-faults-${randomUUID().slice(0, 8)}`;
    const workerPool = createWorkerPool([projectId, processor.baseUrl], (jobId) => {
        if (!earliestCheckTimes.has(jobId)) earliestCheckTimes.set(jobId, performance.now());
    });
    addCleanup(async () => workerPool.stop());

    const enqueueUnreliably = async (jobId) => {
        const roll = getRandom();
        if (roll < 0.03) return void faultCounts.lostEnqueues++;
        workerPool.enqueue(jobId);
        if (roll < 0.7) return;
        faultCounts.duplicateDeliveries++;
        workerPool.enqueue(jobId);
    };
    const backend = { ...createFaultBackend(projectId, processor.baseUrl), jobQueue: { enqueue: enqueueUnreliably } };
    const actors = (await Promise.all(range(TEAM_COUNT).map(() => createTeam(backend)))).flat();

    await Promise.all(actors.map((actor) => simulateUser(actor, { jobCount: JOBS_PER_USER, getRandom })));
    // The first sweep replaces lost tasks, and the second fails the jobs of killed workers.
    for (const minuteCount of [2.5, 10]) {
        await workerPool.waitUntilIdle();
        await sweepJobs(
            { ...backend, jobQueue: { enqueue: async (jobId) => workerPool.enqueue(jobId) } },
            Date.now() + minuteCount * MINUTE_MS,
        );
    }
    await Promise.all(actors.map(async ({ user }) => saveResults(user, await listJobs(user))));
    return { backend, faultCounts, receivedRequests };
};
