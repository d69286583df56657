import { fork } from 'node:child_process';

import { range, Semaphore } from 'es-toolkit';

const WORKER_COUNT = 2;
const MAX_CONCURRENT_DELIVERY_COUNT = 8;
const MAX_ATTEMPT_COUNT = 3;

/** Worker processes behind a task queue: a delivery whose worker throws or dies is attempted again. */
export const createWorkerPool = (workerArguments, onDelivery) => {
    const semaphore = new Semaphore(MAX_CONCURRENT_DELIVERY_COUNT);
    const pendingTasks = new Set();
    let deliveryCount = 0;

    const startWorker = () => {
        const child = fork('tests/faults/worker.ts', workerArguments, {
            execArgv: ['--import', 'tsx'],
            stdio: 'ignore',
        });
        const resolvers = new Map();
        child.on('message', ({ deliveryId, isHandled }) => resolvers.get(deliveryId)(isHandled));
        child.on('exit', () => resolvers.forEach((resolve) => resolve(false)));
        return { child, resolvers };
    };
    const workers = range(WORKER_COUNT).map(startWorker);

    const deliver = (jobId) =>
        new Promise((resolve) => {
            const deliveryId = deliveryCount++;
            const { child, resolvers } = workers[deliveryId % WORKER_COUNT];
            resolvers.set(deliveryId, resolve);
            onDelivery(jobId);
            child.send({ deliveryId, jobId });
        });

    const runTask = async (jobId) => {
        await semaphore.acquire();
        for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
            if (await deliver(jobId)) break;
        }
        semaphore.release();
    };

    return {
        enqueue: (jobId) => {
            const task = runTask(jobId).finally(() => pendingTasks.delete(task));
            pendingTasks.add(task);
        },
        killWorker: (workerIndex) => {
            workers[workerIndex % WORKER_COUNT].child.kill('SIGKILL');
            workers[workerIndex % WORKER_COUNT] = startWorker();
        },
        waitUntilIdle: () => Promise.all(pendingTasks),
        stop: () => workers.forEach(({ child }) => child.kill()),
    };
};
