import { DomainError } from '@/domain/errors/DomainError';
import type { GenerationJob } from '@/domain/records/generationJob';
import { getProjectPrefix } from '@/domain/storageKeys';

import type { ObjectStore } from '../media/ObjectStore';

export const getResultPrefix = (job: GenerationJob): string => `${getProjectPrefix(job)}jobs/${job.id}/`;

/** An input can be deleted while its job waits in the queue. */
export const readJobInput = async (objectStore: ObjectStore, key: string): Promise<Buffer> => {
    try {
        return await objectStore.read(key);
    } catch (error) {
        if ((await objectStore.getByteSize(key)) !== null) throw error;
        throw new DomainError('job_input_missing', `object ${key} does not exist`);
    }
};
