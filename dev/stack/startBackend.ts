import { mkdir, rm } from 'node:fs/promises';

import { context } from 'esbuild';

import { getFunctionsBuildOptions } from '@/scripts/functionsBuildOptions';

import { getFileServerConfig } from '../fileServer/config';
import { startFileServer } from '../fileServer/startFileServer';
import { getListenHost, getStackAddress, getStackDirectory } from './environment';
import { assertPortFree, BACKEND_PROGRAMS, findProgram } from './prerequisites';
import type { AddCleanup } from './runCommand';
import { startEmulators } from './startEmulators';

/** Starts the file server and the emulators, empty. The functions are rebuilt when their source changes. */
export const startBackend = async (
    addCleanup: AddCleanup,
    functionsEntryPath = 'dev/functions/index.ts',
): Promise<void> => {
    const { ports } = getStackAddress();
    BACKEND_PROGRAMS.forEach(findProgram);
    for (const [serviceName, port] of Object.entries(ports)) await assertPortFree(serviceName, port);

    await rm(getStackDirectory(), { recursive: true, force: true });
    await mkdir(getStackDirectory(), { recursive: true });

    const build = await context(getFunctionsBuildOptions(functionsEntryPath, 'dev/functions/lib/index.js'));
    addCleanup(() => build.dispose());
    await build.rebuild();
    await build.watch();

    addCleanup(await startFileServer({ ...getFileServerConfig(), host: getListenHost(), port: ports.files }));
    await startEmulators(addCleanup);
};
