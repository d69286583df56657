import { runGenerationJob } from '@/functions/src/jobs/runGenerationJob';

import { createFaultBackend } from './faultBackend';

// One task function instance. It runs each delivery that its parent sends, and answers when the handler returns.
const [projectId, processorUrl] = process.argv.slice(2);
const backend = createFaultBackend(projectId, processorUrl);

process.on('message', async ({ deliveryId, jobId }) => {
    // The prompt carries the job's id, so that the mock processor knows whose content it receives.
    const editImage = (request, controls) => backend.aiProcessor.editImage({ ...request, prompt: jobId }, controls);
    const aiProcessor = { ...backend.aiProcessor, editImage };
    const [{ status }] = await Promise.allSettled([runGenerationJob({ ...backend, aiProcessor }, jobId)]);
    process.send({ deliveryId, isHandled: status === 'fulfilled' });
});
process.on('disconnect', () => process.exit());
