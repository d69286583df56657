import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { getListenHost } from './environment';

export const BACKEND_PROGRAMS = ['java', 'firebase', 'ffmpeg'];

export const findProgram = (programName: string): string => {
    const programPath = which.sync(programName, { nothrow: true });
    if (programPath === null) throw new Error(`Missing prerequisite: "${programName}" is not on PATH. See README.md.`);
    return programPath;
};

export const findChromium = (): string => findProgram(process.env.CHROMIUM_PATH ?? 'chromium');

export const assertPortFree = async (serviceName: string, port: number): Promise<void> => {
    const server = createServer().listen(port, getListenHost());
    try {
        await once(server, 'listening');
    } catch {
        throw new Error(`Port ${port} (${serviceName}) is busy. Free it, or set LINTEL_PORT_OFFSET=2.`);
    }
    await once(server.close(), 'close');
};
