import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';

import { getRequiredSetting } from '../settings';
import {
    DOWNLOAD_URL_LIFETIME_SECONDS,
    UPLOAD_URL_LIFETIME_SECONDS,
    type ObjectStore,
    type ObjectSummary,
} from './ObjectStore';

const REQUEST_TIMEOUT_MS = 120_000;
const MAX_RETRY_COUNT = 3;

export type S3Settings = {
    /** The bucket's own address, in path or virtual-host style. */
    bucketUrl: string;
    region: string;
    accessKeyId: string;
    secretAccessKey: string;
};

type ListResponse = {
    ListBucketResult: {
        Contents?: { Key: string; Size: string; LastModified: string }[];
        NextContinuationToken?: string;
    };
};

const listParser = new XMLParser({ parseTagValue: false, isArray: (tagName) => tagName === 'Contents' });

export const readS3Settings = (): S3Settings => ({
    bucketUrl: getRequiredSetting('LINTEL_S3_BUCKET_URL'),
    region: getRequiredSetting('LINTEL_S3_REGION'),
    accessKeyId: getRequiredSetting('LINTEL_S3_ACCESS_KEY_ID'),
    secretAccessKey: getRequiredSetting('LINTEL_S3_SECRET_ACCESS_KEY'),
});

export const createS3ObjectStore = ({ bucketUrl, ...credentials }: S3Settings): ObjectStore => {
    const client = new AwsClient({ ...credentials, service: 's3', retries: MAX_RETRY_COUNT });
    const baseUrl = bucketUrl.replace(/\/$/, '');

    /** Rejects on any failure, except for a missing object when `isMissingAllowed`. */
    const sendRequest = async (
        relativeUrl: string,
        { isMissingAllowed = false, ...request }: RequestInit & { isMissingAllowed?: boolean },
    ): Promise<Response> => {
        const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
        const response = await client.fetch(`${baseUrl}/${relativeUrl}`, { ...request, signal });
        if (response.ok || (isMissingAllowed && response.status === 404)) return response;
        throw new Error(`S3 ${request.method} of ${relativeUrl} returned status ${response.status}`);
    };

    const signUrl = async (key: string, lifetimeSeconds: number, request: RequestInit): Promise<string> => {
        const url = `${baseUrl}/${key}?X-Amz-Expires=${lifetimeSeconds}`;
        // Without allHeaders, content-type and content-length are left out of the signature.
        return (await client.sign(url, { ...request, aws: { signQuery: true, allHeaders: true } })).url;
    };

    const listObjects = async (prefix: string, continuationToken?: string): Promise<ObjectSummary[]> => {
        const parameters = new URLSearchParams({ 'list-type': '2', prefix });
        if (continuationToken) parameters.set('continuation-token', continuationToken);
        const response = await sendRequest(`?${parameters}`, { method: 'GET' });
        const { Contents = [], NextContinuationToken } = (listParser.parse(await response.text()) as ListResponse)
            .ListBucketResult;

        const objects = Contents.map(({ Key, Size, LastModified }) => ({
            key: Key,
            byteSize: Number(Size),
            modifiedAt: Date.parse(LastModified),
        }));
        return NextContinuationToken ? [...objects, ...(await listObjects(prefix, NextContinuationToken))] : objects;
    };

    return {
        signUploadUrl: ({ key, contentType, byteSize }) =>
            signUrl(key, UPLOAD_URL_LIFETIME_SECONDS, {
                method: 'PUT',
                headers: { 'content-type': contentType, 'content-length': String(byteSize) },
            }),
        signDownloadUrl: (key) => signUrl(key, DOWNLOAD_URL_LIFETIME_SECONDS, { method: 'GET' }),
        getByteSize: async (key) => {
            // A store that compresses the reply would leave out or change content-length.
            const headers = { 'accept-encoding': 'identity' };
            const response = await sendRequest(key, { method: 'HEAD', headers, isMissingAllowed: true });
            return response.ok ? Number(response.headers.get('content-length')) : null;
        },
        read: async (key) => Buffer.from(await (await sendRequest(key, { method: 'GET' })).arrayBuffer()),
        write: async (key, bytes, contentType) => {
            await sendRequest(key, {
                method: 'PUT',
                body: new Uint8Array(bytes),
                headers: { 'content-type': contentType },
            });
        },
        delete: async (key) => {
            await sendRequest(key, { method: 'DELETE', isMissingAllowed: true });
        },
        list: (prefix) => listObjects(prefix),
    };
};
