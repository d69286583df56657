import { DomainError } from '@/domain/errors/DomainError';
import type { UploadFile } from '@/services/createHttpMediaStore';

export const fetchBlob = async (uri: string): Promise<Blob> => {
    const response = await fetch(uri).catch((error: unknown) => {
        throw new DomainError('download_failed', 'GET got no response', { cause: error });
    });
    if (!response.ok) throw new DomainError('download_failed', `GET returned status ${response.status}`);
    return response.blob();
};

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export const uploadBrowserFile: UploadFile = async (url, file, { onProgress, signal }) => {
    const body = await fetchBlob(file.uri);
    return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open('PUT', url);
        request.setRequestHeader('Content-Type', file.contentType);
        request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
        request.onload = () => resolve(request.status);
        request.onerror = () => reject(new Error('PUT failed with a network error'));
        request.onabort = () => reject(new Error('PUT was aborted'));
        signal?.addEventListener('abort', () => request.abort());
        request.send(body);
    });
};
