import { runProcess } from '@/dev/stack/processes';
import { runCommand } from '@/dev/stack/runCommand';
import { servePreview } from '@/dev/stack/servePreview';
import { startBackend } from '@/dev/stack/startBackend';

// Starts what the selected Jest projects need, on ports beside those of `npm run dev`. Arguments go to Jest.
process.env.LINTEL_PORT_OFFSET ??= '40';

const jestArguments = process.argv.slice(2);
const needsPreview = !jestArguments.includes('--selectProjects') || jestArguments.includes('e2e');

void runCommand(async (addCleanup) => {
    await startBackend(addCleanup);
    if (needsPreview) await servePreview(addCleanup);
    return runProcess('jest', ['--maxWorkers=2', '--workerIdleMemoryLimit=1500MB', ...jestArguments]);
});
