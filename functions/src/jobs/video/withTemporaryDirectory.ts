import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const withTemporaryDirectory = async <Result>(run: (directory: string) => Promise<Result>): Promise<Result> => {
    const directory = await mkdtemp(path.join(tmpdir(), 'lintel-video-'));
    try {
        return await run(directory);
    } finally {
        await rm(directory, { recursive: true, force: true });
    }
};
