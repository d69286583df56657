import type { JobType } from '../records/generationJob';

/** Credits per job. Each variant of an image is a job. */
export const CREDIT_COSTS: Record<JobType, number> = { image: 1, video: 5 };
