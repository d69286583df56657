import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { getStackAddress, getStackDirectory, LOOPBACK_HOST } from './environment';
import { findChromium } from './prerequisites';
import { EXPO_ENVIRONMENT, runProcess } from './processes';
import type { AddCleanup } from './runCommand';

/** Serves a production build of the dev entry on the app port, for tests, screenshots and benchmarks. */
export const servePreview = async (addCleanup: AddCleanup): Promise<void> => {
    findChromium();
    const outputDirectory = path.join(getStackDirectory(), 'preview');
    const exitCode = await runProcess('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
        cwd: 'dev',
        env: { ...process.env, ...EXPO_ENVIRONMENT },
        stdio: ['ignore', 'ignore', 'inherit'],
    });
    if (exitCode !== 0) throw new Error(`expo export of dev/ exited with code ${exitCode}`);

    const server = createServer(sirv(outputDirectory, { single: true, etag: true }));
    await once(server.listen(getStackAddress().ports.app, LOOPBACK_HOST), 'listening');
    addCleanup(async () => server.close().closeAllConnections());
};
