import { AUTH_ERROR_MESSAGES } from './authErrors';
import { BILLING_ERROR_MESSAGES } from './billingErrors';
import { CAPTURE_ERROR_MESSAGES } from './captureErrors';
import { CAPTURE_FILE_ERROR_MESSAGES } from './captureFileErrors';
import { GENERAL_ERROR_MESSAGES } from './generalErrors';
import { JOB_ERROR_MESSAGES } from './jobErrors';
import { KEPT_ITEM_ERROR_MESSAGES } from './keptItemErrors';
import { MOODBOARD_ERROR_MESSAGES } from './moodboardErrors';
import { PROJECT_ERROR_MESSAGES } from './projectErrors';
import { STUDIO_ERROR_MESSAGES } from './studioErrors';
import { TEAM_ERROR_MESSAGES } from './teamErrors';

/** Every error code, with the text that users see for it. */
export const ERROR_MESSAGES = {
    ...AUTH_ERROR_MESSAGES,
    ...BILLING_ERROR_MESSAGES,
    ...CAPTURE_ERROR_MESSAGES,
    ...CAPTURE_FILE_ERROR_MESSAGES,
    ...GENERAL_ERROR_MESSAGES,
    ...JOB_ERROR_MESSAGES,
    ...KEPT_ITEM_ERROR_MESSAGES,
    ...MOODBOARD_ERROR_MESSAGES,
    ...PROJECT_ERROR_MESSAGES,
    ...STUDIO_ERROR_MESSAGES,
    ...TEAM_ERROR_MESSAGES,
} as const;

export type ErrorCode = keyof typeof ERROR_MESSAGES;

export const isErrorCode = (value: unknown): value is ErrorCode =>
    typeof value === 'string' && Object.hasOwn(ERROR_MESSAGES, value);
