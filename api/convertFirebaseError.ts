import { FirebaseError } from 'firebase/app';

import { DomainError } from '@/domain/errors/DomainError';
import { isErrorCode, type ErrorCode } from '@/domain/errors/errorMessages';

const CODES: Record<string, ErrorCode> = {
    'auth/account-exists-with-different-credential': 'other_sign_in_method',
    'auth/email-already-in-use': 'email_in_use',
    'auth/invalid-credential': 'wrong_credentials',
    'auth/invalid-email': 'wrong_credentials',
    'auth/network-request-failed': 'unreachable',
    'auth/password-does-not-meet-requirements': 'weak_password',
    'auth/popup-blocked': 'popup_blocked',
    'auth/too-many-requests': 'too_many_attempts',
    'auth/user-disabled': 'account_disabled',
    'auth/user-mismatch': 'different_account',
    'auth/user-not-found': 'wrong_credentials',
    'auth/weak-password': 'weak_password',
    'auth/wrong-password': 'wrong_credentials',
    // The SDK reports a network failure as "internal". With either of these codes, the operation may have run.
    'functions/deadline-exceeded': 'unreachable',
    'functions/internal': 'unreachable',
    'functions/unavailable': 'unreachable',
    'not-found': 'not_found',
    'permission-denied': 'permission_denied',
    unavailable: 'unreachable',
};

export const convertFirebaseError = (error: unknown): DomainError => {
    if (error instanceof DomainError) return error;
    if (!(error instanceof FirebaseError)) return new DomainError('unknown', String(error), { cause: error });

    const serverCode = (error as { details?: { code?: unknown } }).details?.code;
    const code = isErrorCode(serverCode) ? serverCode : (CODES[error.code] ?? 'unknown');
    return new DomainError(code, error.message, { cause: error });
};

/** For `.catch()`: rethrows a Firebase error as a `DomainError`. */
export const throwDomainError = (error: unknown): never => {
    throw convertFirebaseError(error);
};
