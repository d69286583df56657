import type { JobType } from '@/domain/records/generationJob';

const MINUTE_MS = 60_000;

/** The longest that Cloud Functions lets a task run. */
export const TASK_TIMEOUT_SECONDS = 1800;

/** A worker aborts its own job after this long. */
export const RUN_TIMEOUTS_MS: Record<JobType, number> = { image: 6 * MINUTE_MS, video: 28 * MINUTE_MS };

/** A job still running this long after its run timeout has lost its worker. */
export const WORKER_GRACE_MS = 2 * MINUTE_MS;

/** A job still queued after this long may have lost its task. */
export const REENQUEUE_DELAY_MS = 2 * MINUTE_MS;

export const QUEUE_TIMEOUT_MS = 60 * MINUTE_MS;
