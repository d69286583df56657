import type { JOB_OPERATIONS } from '@/domain/operations/jobOperations';

import { setConsent } from '../consent/setConsent';
import type { OperationHandlers } from '../operations/types';
import { cancelJob } from './cancelJob';
import { createImageJobs } from './createImageJobs';
import { createVideoJob } from './createVideoJob';
import { reportResult } from './reportResult';
import { retryJob } from './retryJob';
import { saveRender } from './saveRender';

export const JOB_HANDLERS: OperationHandlers<typeof JOB_OPERATIONS> = {
    createImageJobs,
    createVideoJob,
    cancelJob,
    retryJob,
    saveRender,
    reportResult,
    getProcessorName: async ({ aiProcessor }) => ({ processorName: aiProcessor.name }),
    setConsent,
};
