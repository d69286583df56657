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
export const accountDeletionSchema = z.object({
    id: idSchema,
    /** True once the sign-in and the memberships have ended. The account's data is deleted after that. */
    isClosed: z.boolean().default(false),
    isComplete: z.boolean(),
    createdAt: timestampSchema,
});

/** Exists from the deletion of a record until its files are deleted too. */
export const fileDeletionSchema = z.object({ id: idSchema, keys: z.array(z.string()), createdAt: timestampSchema });

export type FileDeletion = z.infer<typeof fileDeletionSchema>;
export type MemberRemoval = z.infer<typeof memberRemovalSchema>;
