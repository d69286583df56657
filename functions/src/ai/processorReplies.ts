import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { DomainError } from '@/domain/errors/DomainError';
import type { JobErrorCode } from '@/domain/errors/jobErrors';

export type ProcessorReply = { status: number; headers: Headers; body: Buffer };

const REFUSAL_STATUSES = [400, 413, 422, 451];
const RETRYABLE_STATUSES = [408, 409, 429];

const quotaErrorSchema = z.object({ error: z.object({ code: z.literal('insufficient_quota') }) });

const parseJson = (body: Buffer): unknown => attempt((): unknown => JSON.parse(body.toString()))[1];

/** No error here quotes a reply's body, because a processor can echo the API key in it. */
export const parseReplyBody = <Output>(schema: z.ZodType<Output>, body: Buffer): Output => {
    const result = schema.safeParse(parseJson(body));
    if (!result.success) throw new DomainError('processor_bad_result', `unexpected reply of ${body.length} bytes`);
    return result.data;
};

const isOutOfQuota = ({ body }: ProcessorReply): boolean => quotaErrorSchema.safeParse(parseJson(body)).success;

export const isReplyRetryable = (reply: ProcessorReply): boolean =>
    (reply.status >= 500 || RETRYABLE_STATUSES.includes(reply.status)) && !isOutOfQuota(reply);

export const getReplyErrorCode = (reply: ProcessorReply): JobErrorCode => {
    if (REFUSAL_STATUSES.includes(reply.status)) return 'processor_refused';
    return reply.status === 429 && !isOutOfQuota(reply) ? 'processor_busy' : 'processor_unavailable';
};

/** Reads `retry-after-ms`, then `Retry-After` as seconds or a date. Null when the reply gives no delay. */
export const getRetryAfterMs = ({ headers }: ProcessorReply): number | null => {
    const retryAfter = headers.get('retry-after') ?? '';
    const candidates = [
        Number.parseFloat(headers.get('retry-after-ms') ?? ''),
        Number.parseFloat(retryAfter) * 1000,
        Date.parse(retryAfter) - Date.now(),
    ];
    const delayMs = candidates.find(Number.isFinite);
    return delayMs === undefined ? null : Math.max(0, delayMs);
};
