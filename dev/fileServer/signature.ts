import { createHmac } from 'node:crypto';

/** Public, like the test logins: the signature exists so that the dev stack refuses what a real store refuses. */
const SIGNING_KEY = 'lintel-dev-file-server';

export type SignedRequest = {
    method: 'GET' | 'PUT';
    key: string;
    expiresAt: number;
    contentType?: string;
    byteSize?: number;
};

export const computeSignature = ({ method, key, expiresAt, contentType, byteSize }: SignedRequest): string =>
    createHmac('sha256', SIGNING_KEY)
        .update(JSON.stringify([method, key, expiresAt, contentType, byteSize]))
        .digest('hex');
