import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getStackDirectory } from '@/dev/stack/environment';
import { runProcess } from '@/dev/stack/processes';
import { runCommand } from '@/dev/stack/runCommand';
import { servePreview } from '@/dev/stack/servePreview';
import { startBackend } from '@/dev/stack/startBackend';

import { CORRUPT_STREAM_ERROR, listFilesToRerun } from './support/corruptStream';

// Starts what the selected Jest projects need, on ports beside those of `npm run dev`. Arguments go to Jest.
process.env.LINTEL_PORT_OFFSET ??= '40';

const MAX_RERUN_COUNT = 2;

const runJest = async (jestArguments, rerunCount = 0) => {
    const reportPath = path.join(getStackDirectory(), `jest-report-${rerunCount}.json`);
    const defaultArguments = [
        '--maxWorkers=2',
        '--workerIdleMemoryLimit=1500MB',
        '--json',
        `--outputFile=${reportPath}`,
    ];
    const exitCode = await runProcess('jest', [...defaultArguments, ...jestArguments]);
    // Jest writes no report when it rejects its arguments or crashes.
    if (rerunCount === MAX_RERUN_COUNT || !existsSync(reportPath)) return exitCode;

    const filePaths = listFilesToRerun(JSON.parse(readFileSync(reportPath, 'utf8')));
    if (filePaths.length === 0) return exitCode;

    console.warn(`${CORRUPT_STREAM_ERROR}. Running again: ${filePaths.join(', ')}`);
    return runJest(['--runTestsByPath', ...filePaths], rerunCount + 1);
};

const commandArguments = process.argv.slice(2);
const needsPreview = !commandArguments.includes('--selectProjects') || commandArguments.includes('e2e');

void runCommand(async (addCleanup) => {
    await startBackend(addCleanup);
    if (needsPreview) await servePreview(addCleanup);
    return runJest(commandArguments);
});
