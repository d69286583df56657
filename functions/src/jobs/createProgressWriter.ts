import type { Firestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

const PROGRESS_INTERVAL_MS = 1000;

export type ProgressWriter = {
    report: (fraction: number) => void;
    /** Waits for the write in flight, so that it cannot land after the job's final state. */
    flush: () => Promise<void>;
};

/** Writes a job's progress at most once a second and never backward. A job that ends sooner writes none. */
export const createProgressWriter = (firestore: Firestore, jobId: string): ProgressWriter => {
    const jobReference = firestore.collection('generationJobs').doc(jobId);
    let lastWrite = { time: Date.now(), progress: 0 };
    let pendingWrite: Promise<unknown> = Promise.resolve();

    return {
        report: (progress) => {
            if (progress <= lastWrite.progress || Date.now() - lastWrite.time < PROGRESS_INTERVAL_MS) return;
            lastWrite = { time: Date.now(), progress };
            pendingWrite = pendingWrite
                .then(() => jobReference.update({ progress }))
                .catch((error) => warn(`progress write failed for job ${jobId}`, error));
        },
        flush: async () => void (await pendingWrite),
    };
};
