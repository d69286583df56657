import { spawn } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { DEV_PROJECT_ID } from './addresses';
import { getListenHost, getStackAddress, getStackDirectory } from './environment';
import { stopProcess } from './processes';
import type { AddCleanup } from './runCommand';

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

/** The Firebase CLI takes ports only from a config file, which must be beside the rules that it names. */
const writeEmulatorConfig = async (): Promise<string> => {
    const { ports } = getStackAddress();
    const host = getListenHost();
    const config = JSON.parse(await readFile('firebase.dev.json', 'utf8')) as { emulators: Record<string, unknown> };
    for (const name of ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const) {
        config.emulators[name] = { host, port: ports[name] };
    }
    config.emulators.firestore = { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket };

    const configPath = `firebase.dev.${ports.app}.json`;
    await writeFile(configPath, JSON.stringify(config));
    return configPath;
};

export const startEmulators = async (addCleanup: AddCleanup): Promise<void> => {
    const configPath = await writeEmulatorConfig();
    const logPath = path.join(getStackDirectory(), 'emulators.log');
    const emulators = spawn(
        'firebase',
        ['emulators:start', '--only', 'auth,firestore,functions', '--project', DEV_PROJECT_ID, '--config', configPath],
        // Detached, so that Ctrl-C reaches it once: a second SIGINT makes it exit without stopping Firestore.
        { detached: true, env: { ...process.env, FUNCTIONS_DISCOVERY_TIMEOUT: '120' } },
    );
    addCleanup(async () => {
        await stopProcess(emulators);
        await rm(configPath);
    });

    const log = createWriteStream(logPath);
    emulators.stdout.pipe(log, { end: false });
    emulators.stderr.pipe(log, { end: false });

    await new Promise<void>((resolve, reject) => {
        const reportFailure = (): void => reject(new Error(`The Firebase emulators did not start. See ${logPath}.`));
        emulators.once('exit', reportFailure);
        createInterface(emulators.stdout).on('line', (line) => {
            if (line.includes(LOAD_FAILURE_MESSAGE)) reportFailure();
            if (line.includes(READY_MESSAGE)) resolve();
        });
    });
};
