import { limitAsync } from 'es-toolkit';

/** A scan at the size limits takes about 350 MiB, and an instance serves 16 requests in 2 GiB. */
export const MAX_CONCURRENT_UPLOAD_COUNT = 2;

/** Runs work that holds an upload in memory, after waiting for its turn in this instance. */
export const processUpload = limitAsync(
    <Result>(processBytes: () => Promise<Result>): Promise<Result> => processBytes(),
    MAX_CONCURRENT_UPLOAD_COUNT,
);
