import { withTimeout } from 'es-toolkit';

import { runCommand } from '@/dev/stack/runCommand';
import { startBackend } from '@/dev/stack/startBackend';

import { checkInvariants } from './checkInvariants';
import { runFaultScenario } from './runFaultScenario';

const RUN_TIMEOUT_MS = 20 * 60_000;

process.env.LINTEL_PORT_OFFSET ??= '40';

void runCommand(async (addCleanup) => {
    await startBackend(addCleanup);
    const outcome = await withTimeout(() => runFaultScenario(addCleanup), RUN_TIMEOUT_MS);
    return (await checkInvariants(outcome)) ? 0 : 1;
});
