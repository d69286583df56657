import { existsSync, statSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
    DOWNLOAD_URL_LIFETIME_SECONDS,
    UPLOAD_URL_LIFETIME_SECONDS,
    type ObjectStore,
} from '@/functions/src/media/ObjectStore';

import type { FileServerConfig } from '../fileServer/config';
import { computeSignature, type SignedRequest } from '../fileServer/signature';

/** Keeps each object as a file under `mediaDirectory`, and signs URLs for the dev file server. */
export const createFakeObjectStore = ({ baseUrl, mediaDirectory }: FileServerConfig): ObjectStore => {
    const getFilePath = (key: string): string => path.join(mediaDirectory, key);

    const signUrl = async (request: Omit<SignedRequest, 'expiresAt'>, lifetimeSeconds: number): Promise<string> => {
        const expiresAt = Date.now() + lifetimeSeconds * 1000;
        return `${baseUrl}/${request.key}?expires=${expiresAt}&signature=${computeSignature({ ...request, expiresAt })}`;
    };

    return {
        signUploadUrl: (upload) => signUrl({ method: 'PUT', ...upload }, UPLOAD_URL_LIFETIME_SECONDS),
        signDownloadUrl: (key) => signUrl({ method: 'GET', key }, DOWNLOAD_URL_LIFETIME_SECONDS),
        getByteSize: async (key) => statSync(getFilePath(key), { throwIfNoEntry: false })?.size ?? null,
        read: (key) => readFile(getFilePath(key)),
        write: async (key, bytes) => {
            await mkdir(path.dirname(getFilePath(key)), { recursive: true });
            await writeFile(getFilePath(key), bytes);
        },
        delete: (key) => rm(getFilePath(key), { force: true }),
        list: async (prefix) => {
            if (!existsSync(getFilePath(prefix))) return [];
            const relativePaths = await readdir(getFilePath(prefix), { recursive: true });
            return relativePaths.flatMap((relativePath) => {
                const key = prefix + relativePath;
                const stats = statSync(getFilePath(key), { throwIfNoEntry: false });
                return stats?.isFile() ? [{ key, byteSize: stats.size, modifiedAt: stats.mtimeMs }] : [];
            });
        },
    };
};
