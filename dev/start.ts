import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { SEED_ACCOUNTS, SEED_PASSWORD } from './seed/accounts';
import { seedEmulators } from './seed/seedEmulators';
import { getStackAddress } from './stack/environment';
import { EXPO_ENVIRONMENT, stopProcess, waitForExit } from './stack/processes';
import { runCommand } from './stack/runCommand';
import { startBackend } from './stack/startBackend';
import { warmUpCallable } from './stack/warmUpCallable';

const findNetworkHost = (): string => {
    const networkInterface = Object.values(networkInterfaces())
        .flat()
        .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
    if (networkInterface === undefined) throw new Error('--lan needs a network interface with an IPv4 address.');
    return networkInterface.address;
};

const printInstructions = (): void => {
    const { host, ports } = getStackAddress();
    console.log('\nLintel is running. Ctrl-C stops everything.\n');
    for (const deviceClass of ['phone', 'tablet', 'web']) {
        console.log(`  ${deviceClass.padEnd(9)}http://${host}:${ports.app}/?device=${deviceClass}`);
    }
    console.log(`\nTest logins (password: ${SEED_PASSWORD})\n`);
    for (const { role, email } of Object.values(SEED_ACCOUNTS)) console.log(`  ${role.padEnd(9)}${email}`);
    console.log();
};

void runCommand(async (addCleanup) => {
    const { lan: isOpenToNetwork } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
    if (isOpenToNetwork) process.env.LINTEL_HOST = findNetworkHost();

    console.log('Starting the emulators and seeding them…');
    await startBackend(addCleanup);
    await seedEmulators();
    await warmUpCallable();

    const { host, ports } = getStackAddress();
    const metro = spawn(
        'expo',
        ['start', '--dev-client', '--port', String(ports.app), '--host', isOpenToNetwork ? 'lan' : 'localhost'],
        {
            cwd: 'dev',
            stdio: ['ignore', 'inherit', 'inherit'],
            env: {
                ...process.env,
                ...EXPO_ENVIRONMENT,
                REACT_NATIVE_PACKAGER_HOSTNAME: host,
                // Metro listens on "localhost", which must resolve to the IPv4 address that is printed.
                NODE_OPTIONS: '--dns-result-order=ipv4first',
            },
        },
    );
    addCleanup(() => stopProcess(metro));
    printInstructions();
    return waitForExit(metro);
});
