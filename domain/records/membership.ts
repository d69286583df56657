import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

export const roleSchema = z.enum(['admin', 'designer', 'viewer']);

export const membershipSchema = z.object({
    id: z.string(),
    workspaceId: idSchema,
    userId: idSchema,
    memberName: z.string(),
    role: roleSchema,
    createdAt: timestampSchema,
});

export type Role = z.infer<typeof roleSchema>;
export type Membership = z.infer<typeof membershipSchema>;

export const getMembershipId = ({ workspaceId, userId }: { workspaceId: string; userId: string }): string =>
    `${workspaceId}_${userId}`;
