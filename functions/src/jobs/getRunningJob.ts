import { DomainError } from '@/domain/errors/DomainError';
import type { GenerationJob } from '@/domain/records/generationJob';

import { getRecord, type Reader } from '../database/readRecords';

/** Rejects when the job was ended while its worker ran. */
export const getRunningJob = async (reader: Reader, jobId: string): Promise<GenerationJob> => {
    const job = await getRecord(reader, 'generationJobs', jobId);
    if (job.status !== 'running') throw new DomainError('job_interrupted', `job ${jobId} has status ${job.status}`);
    return job;
};
