import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

/** Exists from the end of a membership, whose id it has, until the member's jobs and documents are dealt with. */
export const memberRemovalSchema = z.object({
    id: z.string(),
    workspaceId: idSchema,
    userId: idSchema,
    successorId: idSchema,
    createdAt: timestampSchema,
});

/** Its id is the user's id. It outlives the account, because that user's ID token stays valid for up to an hour. */
export const accountDeletionSchema = z.object({ id: idSchema, isComplete: z.boolean(), createdAt: timestampSchema });

export type MemberRemoval = z.infer<typeof memberRemovalSchema>;
