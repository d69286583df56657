import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { HttpsError, onCall, type CallableFunction, type FunctionsErrorCode } from 'firebase-functions/v2/https';

import { DomainError } from '@/domain/errors/DomainError';
import type { ErrorCode } from '@/domain/errors/errorMessages';
import { MAX_OPERATION_SECONDS } from '@/domain/operations/timeouts';

import type { Dependencies } from '../dependencies';
import { executeOperation } from './executeOperation';

const HTTPS_CODES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
    unauthenticated: 'unauthenticated',
    permission_denied: 'permission-denied',
    not_owner: 'permission-denied',
    device_read_only: 'permission-denied',
    not_found: 'not-found',
    invalid_input: 'invalid-argument',
};

/** One callable serves all operations, so a rarely used operation does not pay for its own cold start. */
export const createOperationCallable = (
    getDependencies: () => Dependencies,
): CallableFunction<unknown, Promise<unknown>> =>
    onCall({ memory: '2GiB', concurrency: 16, timeoutSeconds: MAX_OPERATION_SECONDS }, async ({ auth, data }) => {
        const signedInAt = auth && secondsToMilliseconds(auth.token.auth_time);
        try {
            return await executeOperation(getDependencies(), { userId: auth?.uid, signedInAt, data });
        } catch (error) {
            if (!(error instanceof DomainError)) throw error;
            throw new HttpsError(HTTPS_CODES[error.code] ?? 'failed-precondition', error.message, { code: error.code });
        }
    });
