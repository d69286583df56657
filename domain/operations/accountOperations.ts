import { z } from 'zod';

import { nameSchema } from '../records/fields';
import type { OperationDefinitions } from './definition';

export const ACCOUNT_OPERATIONS = {
    initializeAccount: { permission: null, input: z.object({ name: nameSchema.nullable() }), output: z.null() },
    /** Needs a recent sign-in. Repeating it resumes an interrupted deletion. */
    deleteAccount: { permission: null, input: z.object({}), output: z.null() },
} satisfies OperationDefinitions;
