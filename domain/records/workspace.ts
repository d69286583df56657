import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

export const DEFAULT_CURRENCY = 'USD';

export const workspaceSchema = z.object({
    id: idSchema,
    ownerId: idSchema,
    name: z.string(),
    /** ISO 4217 code of the opportunity values. */
    currency: z.string().regex(/^[A-Z]{3}$/),
    createdAt: timestampSchema,
});

export type Workspace = z.infer<typeof workspaceSchema>;
