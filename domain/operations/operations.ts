import type { z } from 'zod';

import { ACCOUNT_OPERATIONS } from './accountOperations';
import { BILLING_OPERATIONS } from './billingOperations';
import { CLIENT_OPERATIONS } from './clientOperations';
import { JOB_OPERATIONS } from './jobOperations';
import { MEDIA_OPERATIONS } from './mediaOperations';
import { MOODBOARD_OPERATIONS } from './moodboardOperations';
import { PROJECT_OPERATIONS } from './projectOperations';
import { SCAN_OPERATIONS } from './scanOperations';
import { SOFA_OPERATIONS } from './sofaOperations';
import { TEAM_OPERATIONS } from './teamOperations';

/** The contract between app and server: everything the `runOperation` callable accepts. */
export const OPERATIONS = {
    ...ACCOUNT_OPERATIONS,
    ...BILLING_OPERATIONS,
    ...CLIENT_OPERATIONS,
    ...JOB_OPERATIONS,
    ...MEDIA_OPERATIONS,
    ...MOODBOARD_OPERATIONS,
    ...PROJECT_OPERATIONS,
    ...SCAN_OPERATIONS,
    ...SOFA_OPERATIONS,
    ...TEAM_OPERATIONS,
};

export type OperationName = keyof typeof OPERATIONS;
export type OperationInput<Name extends OperationName> = z.infer<(typeof OPERATIONS)[Name]['input']>;
export type OperationOutput<Name extends OperationName> = z.infer<(typeof OPERATIONS)[Name]['output']>;
