import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import sirv from 'sirv';

import { createFakeObjectStore } from '../functions/createFakeObjectStore';
import type { FileServerConfig } from './config';
import { computeSignature, type SignedRequest } from './signature';

const CORS_HEADERS = new Map([
    ['Access-Control-Allow-Origin', '*'],
    ['Access-Control-Allow-Methods', 'GET, PUT'],
    ['Access-Control-Allow-Headers', 'content-type'],
]);

const describeRequest = ({ method, headers }: IncomingMessage, url: URL): SignedRequest => {
    const target = { key: url.pathname.slice(1), expiresAt: Number(url.searchParams.get('expires')) };
    return method === 'PUT'
        ? { ...target, method, contentType: headers['content-type'], byteSize: Number(headers['content-length']) }
        : { ...target, method: 'GET' };
};

/** Serves the URLs that `createFakeObjectStore` signs. Resolves to a function that stops the server. */
export const startFileServer = async ({
    host,
    port,
    ...config
}: FileServerConfig & { host: string; port: number }): Promise<() => Promise<void>> => {
    const objectStore = createFakeObjectStore(config);
    const serveFile = sirv(config.mediaDirectory, { dev: true, extensions: [] });

    const handleRequest = async (request: IncomingMessage, response: ServerResponse): Promise<void> => {
        response.setHeaders(CORS_HEADERS);
        const url = new URL(request.url ?? '/', config.baseUrl);
        const signedRequest = describeRequest(request, url);
        const isAuthorized =
            signedRequest.expiresAt > Date.now() &&
            url.searchParams.get('signature') === computeSignature(signedRequest);

        if (request.method === 'OPTIONS') {
            response.writeHead(204).end();
        } else if (!isAuthorized) {
            response.writeHead(403).end();
        } else if (signedRequest.method === 'GET') {
            serveFile(request, response);
        } else {
            await objectStore.write(signedRequest.key, await buffer(request), signedRequest.contentType ?? '');
            response.writeHead(200).end();
        }
    };

    const server = createServer((request, response) => {
        handleRequest(request, response).catch(() => response.writeHead(500).end());
    });
    await once(server.listen(port, host), 'listening');
    return async () => server.close().closeAllConnections();
};
