import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

const unitSystemSchema = z.enum(['metric', 'imperial']);

export const userSchema = z.object({
    id: idSchema,
    email: z.string(),
    name: z.string(),
    unitSystem: unitSystemSchema,
    lastWorkspaceId: idSchema,
    createdAt: timestampSchema,
});

export type UnitSystem = z.infer<typeof unitSystemSchema>;
export type UserProfile = z.infer<typeof userSchema>;
