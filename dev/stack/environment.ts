import { tmpdir } from 'node:os';
import path from 'node:path';

import { getPorts, type StackAddress } from './addresses';

export const LOOPBACK_HOST = '127.0.0.1';

/** The stack that this process belongs to. Child processes inherit both variables. */
export const getStackAddress = (): StackAddress => ({
    host: process.env.LINTEL_HOST ?? LOOPBACK_HOST,
    ports: getPorts(Number(process.env.LINTEL_PORT_OFFSET ?? 0)),
});

export const getListenHost = (): string => (getStackAddress().host === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0');

/** Holds the stack's media and logs. Each start empties it. */
export const getStackDirectory = (): string => path.join(tmpdir(), `lintel-${getStackAddress().ports.app}`);
