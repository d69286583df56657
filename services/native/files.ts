import { File } from 'expo-file-system';

import { DomainError } from '@/domain/errors/DomainError';

import type { UploadFile } from '../createHttpMediaStore';

/** Copies a local file or a base64 data URI, or downloads an HTTP URL, over `destination`. */
export const copyUriToFile = async (sourceUri: string, destination: File): Promise<void> => {
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    if (sourceUri.startsWith('data:')) {
        destination.create({ overwrite: true });
        return destination.write(sourceUri.slice(sourceUri.indexOf(',') + 1), { encoding: 'base64' });
    }
    if (!sourceUri.startsWith('http')) return new File(sourceUri).copy(destination, { overwrite: true });

    await File.downloadFileAsync(sourceUri, destination, { idempotent: true }).catch((error: unknown) => {
        throw new DomainError('download_failed', `download to ${destination.name} failed`, { cause: error });
    });
};

export const uploadNativeFile: UploadFile = async (url, file, { onProgress, signal }) => {
    const { status } = await new File(file.uri).upload(url, {
        httpMethod: 'PUT',
        headers: { 'Content-Type': file.contentType },
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
    return status;
};
