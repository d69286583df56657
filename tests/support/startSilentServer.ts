import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '@/dev/stack/environment';

/** A loopback server that accepts every connection and never answers. */
export const startSilentServer = async () => {
    const sockets = [];
    const server = createServer((socket) => sockets.push(socket.on('error', () => {})));
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return {
        port: server.address().port,
        getConnectionCount: () => sockets.length,
        stop: () => {
            sockets.forEach((socket) => socket.destroy());
            server.close();
        },
    };
};
