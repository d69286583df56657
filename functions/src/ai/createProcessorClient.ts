import { setTimeout } from 'node:timers/promises';

import { DomainError } from '@/domain/errors/DomainError';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';

import type { RequestControls } from './AiProcessor';
import { getReplyErrorCode, getRetryAfterMs, isReplyRetryable, type ProcessorReply } from './processorReplies';
import type { ProcessorSettings } from './processorSettings';

export const DEFAULT_CLIENT_LIMITS = {
    requestTimeoutMs: 4 * 60_000,
    maxAttemptCount: 3,
    /** Doubles after each attempt. `Retry-After` replaces it. */
    backoffMs: 1000,
    /** A processor that asks for a longer wait counts as busy. */
    maxRetryDelayMs: 60_000,
    maxReplyBytes: 100 * BYTES_PER_MEGABYTE,
    pollIntervalMs: 3000,
};

export type ClientLimits = typeof DEFAULT_CLIENT_LIMITS;

type ProcessorRequest = { method: 'GET' | 'POST' | 'DELETE'; url: string; form?: FormData };

/** Resolves to the body of a 2xx reply. */
export type SendRequest = (request: ProcessorRequest, controls: RequestControls) => Promise<Buffer>;

const readBody = async ({ body }: Response, maxByteCount: number): Promise<Buffer> => {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    const writeChunk = (chunk: Uint8Array): void => {
        byteCount += chunk.length;
        if (byteCount > maxByteCount) throw new DomainError('processor_bad_result', `reply over ${maxByteCount} bytes`);
        chunks.push(chunk);
    };
    await body?.pipeTo(new WritableStream({ write: writeChunk }));
    return Buffer.concat(chunks);
};

export const createProcessorClient = (settings: ProcessorSettings, limits: ClientLimits): SendRequest => {
    const apiOrigin = new URL(settings.baseUrl).origin;

    /** Resolves to null when the connection fails. A timeout is final, since the processor may still bill the request. */
    const fetchReply = async (request: ProcessorRequest, jobSignal: AbortSignal): Promise<ProcessorReply | null> => {
        const { method, url, form } = request;
        const timeoutSignal = AbortSignal.timeout(limits.requestTimeoutMs);
        try {
            const response = await fetch(url, {
                method,
                body: form,
                headers: new URL(url).origin === apiOrigin ? { Authorization: `Bearer ${settings.apiKey}` } : {},
                redirect: 'manual',
                signal: AbortSignal.any([jobSignal, timeoutSignal]),
            });
            const body = await readBody(response, limits.maxReplyBytes);
            return { status: response.status, headers: response.headers, body };
        } catch (error) {
            if (error instanceof DomainError) throw error;
            if (!timeoutSignal.aborted && !jobSignal.aborted) return null;
            throw new DomainError('processor_timeout', `${method} request to the processor timed out`);
        }
    };

    return async (request, { assertMaySend, signal }) => {
        const { origin, pathname } = new URL(request.url);
        if (origin !== apiOrigin && !settings.resultOrigins.includes(origin)) {
            throw new DomainError('processor_bad_result', `origin ${origin} is not in LINTEL_AI_RESULT_ORIGINS`);
        }

        for (let attemptCount = 1; ; attemptCount++) {
            if (request.form !== undefined) await assertMaySend();
            const reply = await fetchReply(request, signal);
            if (reply !== null && reply.status < 300) return reply.body;

            const delayMs = (reply && getRetryAfterMs(reply)) ?? limits.backoffMs * 2 ** (attemptCount - 1);
            const isRetryable = reply === null || isReplyRetryable(reply);
            if (!isRetryable || attemptCount === limits.maxAttemptCount || delayMs > limits.maxRetryDelayMs) {
                throw new DomainError(
                    reply === null ? 'processor_unavailable' : getReplyErrorCode(reply),
                    `${request.method} ${pathname} got ${reply?.status ?? 'no reply'} on attempt ${attemptCount}`,
                );
            }
            await setTimeout(delayMs, undefined, { signal });
        }
    };
};
