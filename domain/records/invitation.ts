import { z } from 'zod';

import { idSchema, timestampSchema, workspaceFields } from './fields';
import { roleSchema } from './membership';

export const invitationSchema = z.object({
    ...workspaceFields,
    role: roleSchema,
    /** SHA-256 of the code. The code itself is returned once and never stored. */
    codeHash: z.string(),
    /** The code's last group, by which an admin tells invitations apart. */
    codeSuffix: z.string(),
    redeemerId: idSchema.nullable(),
    expiresAt: timestampSchema,
    createdAt: timestampSchema,
});

/** Its id is the user's id. Only the server reads it. */
export const invitationAttemptsSchema = z.object({
    id: idSchema,
    failureCount: z.int(),
    windowEndsAt: timestampSchema,
});

export type Invitation = z.infer<typeof invitationSchema>;
