import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const waitForExit = async (child: ChildProcess): Promise<number> => {
    if (child.exitCode === null && child.signalCode === null) await once(child, 'exit');
    return child.exitCode ?? 1;
};

export const stopProcess = async (child: ChildProcess): Promise<void> => {
    child.kill('SIGINT');
    await waitForExit(child);
};

export const runProcess = (command: string, commandArguments: string[], options: SpawnOptions = {}): Promise<number> =>
    waitForExit(spawn(command, commandArguments, { stdio: 'inherit', ...options }));
