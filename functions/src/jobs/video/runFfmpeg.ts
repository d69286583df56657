import { execFile } from 'node:child_process';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { DomainError } from '@/domain/errors/DomainError';

const execFileAsync = promisify(execFile);

const COMMON_ARGUMENTS = ['-nostdin', '-loglevel', 'error', '-progress', 'pipe:1', '-y'];

type FfmpegRun = {
    ffmpegPath: string;
    ffmpegArguments: string[];
    signal: AbortSignal;
    /** Called with the length of the output written so far. */
    onOutputSeconds?: (seconds: number) => void;
};

export const assertFfmpegAvailable = async (ffmpegPath: string): Promise<void> => {
    await execFileAsync(ffmpegPath, ['-version']).catch((cause) => {
        throw new DomainError('video_unavailable', `ffmpegPath ${ffmpegPath} does not run`, { cause });
    });
};

export const runFfmpeg = async ({ ffmpegPath, ffmpegArguments, signal, onOutputSeconds }: FfmpegRun): Promise<void> => {
    const execution = execFileAsync(ffmpegPath, [...COMMON_ARGUMENTS, ...ffmpegArguments], { signal });
    if (execution.child.stdout !== null) {
        createInterface(execution.child.stdout).on('line', (line) => {
            const microseconds = /^out_time_us=(\d+)$/.exec(line)?.[1];
            if (microseconds !== undefined) onOutputSeconds?.(Number(microseconds) / 1e6);
        });
    }
    await execution;
};
