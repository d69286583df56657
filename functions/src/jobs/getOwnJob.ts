import type { GenerationJob } from '@/domain/records/generationJob';

import type { Reader } from '../database/readRecords';
import { assertOwner, getWorkspaceRecord } from '../operations/access';

export const getOwnJob = async (
    reader: Reader,
    { workspaceId, jobId, userId }: { workspaceId: string; jobId: string; userId: string },
): Promise<GenerationJob> => {
    const job = await getWorkspaceRecord(reader, 'generationJobs', { workspaceId, id: jobId });
    assertOwner(job, userId);
    return job;
};
