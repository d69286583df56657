import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getStackDirectory } from '@/dev/stack/environment';
import { runProcess } from '@/dev/stack/processes';
import { runCommand } from '@/dev/stack/runCommand';
import { servePreview } from '@/dev/stack/servePreview';
import { startBackend } from '@/dev/stack/startBackend';

import { listFilesToRerun } from './support/listFilesToRerun';

// Starts what the selected Jest projects need, on ports beside those of `npm run dev`. Arguments go to Jest.
process.env.LINTEL_PORT_OFFSET ??= '40';

const runJest = (jestArguments) =>
    runProcess('jest', ['--maxWorkers=2', '--workerIdleMemoryLimit=1500MB', ...jestArguments]);

const runJestWithRerun = async (jestArguments) => {
    const reportPath = path.join(getStackDirectory(), 'jest-report.json');
    const exitCode = await runJest(['--json', `--outputFile=${reportPath}`, ...jestArguments]);
    // Jest writes no report when it rejects its arguments or crashes.
    if (!existsSync(reportPath)) return exitCode;

    const filePaths = listFilesToRerun(JSON.parse(readFileSync(reportPath, 'utf8')));
    if (filePaths.length === 0) return exitCode;

    console.warn(
        `Every failure is a timeout, which the emulator can cause. Running once more: ${filePaths.join(', ')}`,
    );
    return runJest(['--runTestsByPath', ...filePaths]);
};

const commandArguments = process.argv.slice(2);
const needsPreview = !commandArguments.includes('--selectProjects') || commandArguments.includes('e2e');

void runCommand(async (addCleanup) => {
    await startBackend(addCleanup);
    if (needsPreview) await servePreview(addCleanup);
    return runJestWithRerun(commandArguments);
});
