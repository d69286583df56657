import { limitAsync } from 'es-toolkit';

/** A scan at the size limits takes about 350 MiB, and an instance serves 16 requests in 2 GiB. */
export const MAX_CONCURRENT_UPLOAD_COUNT = 2;

/** Runs `processBytes`, which holds an upload in memory. Calls past the limit of this instance wait in their order. */
export const processUpload = limitAsync(
    <Result>(processBytes: () => Promise<Result>): Promise<Result> => processBytes(),
    MAX_CONCURRENT_UPLOAD_COUNT,
);
