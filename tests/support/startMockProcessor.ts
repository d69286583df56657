import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const MOCK_API_KEY = 'mock-secret-key';

export const buildProcessorSettings = (baseUrl, overrides = {}) => ({
    baseUrl,
    apiKey: MOCK_API_KEY,
    name: 'Mock processor',
    imageModel: 'image-model',
    videoModel: 'video-model',
    maskField: 'mask',
    maskConvention: 'transparent',
    maxImageCount: 16,
    imageSizes: [],
    clipSeconds: [4, 8, 12],
    resultOrigins: [],
    ...overrides,
});

export const buildImageReply = (bytes) => ({ json: { data: [{ b64_json: bytes.toString('base64') }] } });

/**
 * Starts an HTTP server on loopback. `getReply` receives `{ method, url, headers, form }` and returns
 * `{ status?, headers?, json?, body? }`, or null to leave the request hanging.
 */
export const startMockProcessor = async (getReply) => {
    const requests = [];
    const server = createServer(async (incoming, response) => {
        const { method, url, headers } = incoming;
        const body = await buffer(incoming).catch(() => null);
        if (body === null) return;

        const form = method === 'POST' ? await new Response(body, { headers }).formData() : null;
        requests.push({ method, url, headers, form });
        const reply = await getReply(requests.at(-1));
        if (reply === null) return;
        response.writeHead(reply.status ?? 200, reply.headers).end(reply.body ?? JSON.stringify(reply.json ?? {}));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const origin = `http://127.0.0.1:${server.address().port}`;
    const stop = () => {
        server.closeAllConnections();
        server.close();
    };
    return { origin, baseUrl: `${origin}/v1`, requests, stop };
};
