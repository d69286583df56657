import { ERROR_MESSAGES, type ErrorCode } from './errorMessages';

/** An expected failure. `message` is for programmers; users see the text that `code` maps to. */
export class DomainError extends Error {
    readonly code: ErrorCode;

    constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
        super(message, options);
        this.name = 'DomainError';
        this.code = code;
    }
}

export const getErrorCode = (error: unknown): ErrorCode => (error instanceof DomainError ? error.code : 'unknown');

export const getErrorMessage = (error: unknown): string => ERROR_MESSAGES[getErrorCode(error)];
