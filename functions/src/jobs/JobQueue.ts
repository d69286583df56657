export type JobQueue = {
    /** Schedules `runGenerationJob`. A job may be enqueued and delivered any number of times. */
    enqueue(jobId: string): Promise<void>;
};
